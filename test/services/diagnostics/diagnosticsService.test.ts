import { createStore } from 'zustand/vanilla';

import type { Preferences } from '../../../src/db/preferencesRepository';
import { createApiClient } from '../../../src/lib/api/apiClient';
import { ApiError } from '../../../src/lib/api/ApiError';
import { createConnectionStore } from '../../../src/services/connectionStore';
import { createDiagnosticsService } from '../../../src/services/diagnostics/diagnosticsService';

const FAILURE = new ApiError('forbidden', 'formId form-1 titled Field trip');

function createHarness(deviceInfo = { appVersion: '1.0.0', osName: 'iOS', osVersion: '26.1' }) {
  const apiClient = createApiClient({ baseUrl: 'http://localhost' });
  const postReport = jest.fn().mockResolvedValue({});
  const connectionStore = createConnectionStore();
  const preferencesStore = createStore<Preferences>(() => ({
    appearance: 'system',
    isDiagnosticsEnabled: true,
    installationId: 'installation-id',
    diagnosticsId: 'diagnostics-id',
  }));
  const { reportFailure } = createDiagnosticsService({
    apiClient: { ...apiClient, POST: postReport },
    deviceInfo,
    preferencesStore,
    connectionStore,
  });
  const listReports = () => postReport.mock.calls.map(([, { body }]) => body);
  return { reportFailure, listReports, preferencesStore, connectionStore };
}

afterEach(() => jest.useRealTimers());

it('sends the error code and versions, and neither the message nor the installation id', () => {
  const { reportFailure, listReports } = createHarness();

  reportFailure('sharing', FAILURE);

  expect(listReports()).toEqual([
    {
      area: 'sharing',
      errorCode: 'forbidden',
      anonymousId: 'diagnostics-id',
      appVersion: '1.0.0',
      osName: 'iOS',
      osVersion: '26.1',
    },
  ]);
});

it('removes free text from the device fields', () => {
  const { reportFailure, listReports } = createHarness({
    appVersion: '1.2.0-beta',
    osName: 'VendorOS',
    osVersion: 'Baklava',
  });

  reportFailure('sync', FAILURE);

  expect(listReports()).toMatchObject([
    { appVersion: '1.2.0', osName: 'unknown', osVersion: 'unknown' },
  ]);
});

it('sends nothing once diagnostics are off', () => {
  const { reportFailure, listReports, preferencesStore } = createHarness();
  preferencesStore.setState({ isDiagnosticsEnabled: false });

  reportFailure('sync', FAILURE);

  expect(listReports()).toEqual([]);
});

it('sends nothing while offline', () => {
  const { reportFailure, listReports, connectionStore } = createHarness();
  connectionStore.setState({ isOnline: false });

  reportFailure('sync', FAILURE);

  expect(listReports()).toEqual([]);
});

it('reports a repeated failure once in ten minutes', () => {
  jest.useFakeTimers();
  const { reportFailure, listReports } = createHarness();

  for (let minute = 0; minute <= 10; minute++) {
    reportFailure('sync', FAILURE);
    jest.advanceTimersByTime(60_000);
  }

  expect(listReports()).toHaveLength(2);
});

it('sends at most five different reports in ten minutes', () => {
  const { reportFailure, listReports } = createHarness();

  for (const code of ['forbidden', 'not_found', 'rate_limited', 'google_timeout'] as const) {
    reportFailure('sync', new ApiError(code, code));
    reportFailure('sharing', new ApiError(code, code));
  }

  expect(listReports()).toHaveLength(5);
});
