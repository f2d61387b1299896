import { delay } from 'es-toolkit';

import { ApiError } from '../../src/lib/api/ApiError';
import type { ConnectionStore } from '../../src/services/connectionStore';
import type { ApiMethod } from '../support/fakeFormsApi';
import { pickBoolean, pickInteger } from './builderEdits';
import type { EditorOracle } from './EditorOracle';
import type { SimulatedGoogle } from './SimulatedGoogle';

export const FAULTS = [
  'lostRequest',
  'lostReply',
  'lateRequest',
  'laterForm',
  'rejection',
  'unauthorized',
  'rate_limited',
  'google_unavailable',
] as const;

export type Fault = (typeof FAULTS)[number];

const REQUEST_TIMEOUT_MS = 15_000;

/** One editor's connection: random latency in both directions, and queued faults. */
export class SimulatedNetwork {
  readonly batchFaults: Fault[] = [];
  readonly otherFaults: Fault[] = [];
  private readonly google: SimulatedGoogle;
  private readonly oracle: EditorOracle;
  private readonly connectionStore: ConnectionStore;

  constructor(google: SimulatedGoogle, oracle: EditorOracle, connectionStore: ConnectionStore) {
    this.google = google;
    this.oracle = oracle;
    this.connectionStore = connectionStore;
  }

  async sendCall(method: ApiMethod, executeCall: () => unknown) {
    const { google, oracle } = this;
    const isBatch = method === 'batchUpdate';
    const fault = (isBatch ? this.batchFaults : this.otherFaults).shift();
    const runAtServer = async () => {
      google.caller = oracle;
      return executeCall() as object;
    };

    await this.transmitMessage();
    switch (fault) {
      case 'lostRequest':
        return failWithTimeout();
      case 'lostReply':
        void Promise.allSettled([runAtServer()]);
        return failWithTimeout();
      case 'lateRequest':
        // The first retry starts 2 s after the timeout, so this copy often races with it.
        void Promise.allSettled([
          delay(REQUEST_TIMEOUT_MS + pickInteger(1_500, 4_000)).then(runAtServer),
        ]);
        return failWithTimeout();
      case 'unauthorized':
        this.connectionStore.setState({ isSessionExpired: true });
        throw new ApiError(fault, 'injected');
      case 'rate_limited':
      case 'google_unavailable':
        throw new ApiError(fault, 'injected');
    }
    if (fault === 'rejection' && isBatch) {
      oracle.observeRejection();
      throw new ApiError(
        'google_rejected',
        'injected',
        pickBoolean() ? pickInteger(0, 2) : undefined,
      );
    }
    const reply = await runAtServer().finally(() => this.transmitMessage());
    if (fault === 'laterForm' && isBatch) {
      await delay(pickInteger(1, 10_000));
      return { ...reply, form: google.getForm(google.formId) };
    }
    return reply;
  }

  private async transmitMessage() {
    await delay(pickInteger(1, 300));
    if (!this.connectionStore.getState().isOnline) {
      throw new ApiError('network_unreachable', 'injected');
    }
  }
}

async function failWithTimeout(): Promise<never> {
  await delay(REQUEST_TIMEOUT_MS);
  throw new ApiError('network_timeout', 'injected');
}
