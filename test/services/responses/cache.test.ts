import { range } from 'es-toolkit';

import { toCompactResponse } from '../../../src/domain/responses/compactResponse';
import { hasMissingResponses } from '../../../src/services/responses/responsesState';
import { buildAnswer, buildResponse } from '../../support/responseBuilders';
import { advanceTime, createResponsesHarness, LOCAL_ID, setUpFakeTimers } from './responsesHarness';

setUpFakeTimers();

it('downloads every page, and orders the responses oldest first', async () => {
  const harness = await createResponsesHarness(5, 1, 4, 2, 3);

  await harness.refreshResponses();

  expect(harness.listCachedNumbers()).toEqual([1, 2, 3, 4, 5]);
  expect(hasMissingResponses(harness.getState(), 5)).toBe(false);
});

it('shows every cached response after a relaunch, with no request', async () => {
  const harness = await createResponsesHarness(...range(501));
  harness.server.responses[0] = buildResponse(
    0,
    { name: 'It’s "quoted" \\ 🎉\n' },
    { totalScore: 0.1 },
  );
  await harness.refreshResponses();

  const relaunched = await harness.startService();
  await advanceTime(0);

  expect(relaunched.getState()).toMatchObject({
    isComplete: true,
    responses: harness.server.responses.map(toCompactResponse),
  });
  expect(harness.server.downloads).toEqual(['all']);
});

it('stores a response of 30 short answers in under a third of its downloaded size', async () => {
  const { server, connection, refreshResponses } = await createResponsesHarness();
  const answers = Object.fromEntries(
    range(10, 40).map((number) => [`1000a0${number}`, 'Prophase']),
  );
  server.responses = [buildResponse(1, answers)];

  await refreshResponses();

  const [{ storedLength }] = await connection.getAllAsync<{ storedLength: number }>(
    'SELECT length(response_json) AS storedLength FROM responses',
    [],
  );
  expect(storedLength).toBeLessThan(JSON.stringify(server.responses[0]).length / 3);
});

it('picks up edited, regraded and deleted responses on a refresh', async () => {
  const { server, ...harness } = await createResponsesHarness(1, 2);
  server.responses.push(buildResponse(3, { essay: buildAnswer('Text', {}) }));
  await harness.refreshResponses();
  server.responses = [
    buildResponse(3, { essay: buildAnswer('Text', { correct: true }) }),
    buildResponse(1, { name: 'Edited' }, { lastSubmittedTime: '2027-02-01T00:00:00Z' }),
  ];

  await harness.refreshResponses();
  const relaunched = await harness.startService();
  await advanceTime(0);

  expect(harness.getState().responses).toEqual(server.responses.map(toCompactResponse));
  expect(relaunched.getState().responses).toEqual(server.responses.map(toCompactResponse));
});

it('writes nothing when only the order of responses and answers differs', async () => {
  const harness = await createResponsesHarness(1);
  harness.server.responses.push(buildResponse(2, { first: 'A', second: 'B' }));
  await harness.refreshResponses();
  const { responses } = harness.getState();
  harness.server.responses = [buildResponse(2, { second: 'B', first: 'A' }), buildResponse(1)];
  const runStatement = jest.spyOn(harness.connection, 'runAsync');

  await harness.refreshResponses();

  expect(runStatement).not.toHaveBeenCalled();
  expect(harness.getState().responses).toBe(responses);
});

it('deletes nothing when a full download fails part way', async () => {
  const harness = await createResponsesHarness(1, 2, 3, 4);
  await harness.refreshResponses();
  harness.server.requestHooks = [null, () => 'google_unavailable'];

  await expect(harness.refreshResponses()).rejects.toMatchObject({ code: 'google_unavailable' });

  expect(harness.listCachedNumbers()).toEqual([1, 2, 3, 4]);
  expect(harness.getState().errorCode).toBe('google_unavailable');
});

it('reports an interrupted first download as incomplete, and fills its gap later', async () => {
  const harness = await createResponsesHarness(9, 8, 1);
  harness.server.requestHooks = [null, () => 'google_unavailable'];
  await expect(harness.refreshResponses()).rejects.toThrow();
  expect(harness.listCachedNumbers()).toEqual([8, 9]);
  expect(hasMissingResponses(harness.getState(), 0)).toBe(true);

  await harness.watchResponses('new');

  expect(harness.listCachedNumbers()).toEqual([1, 8, 9]);
});

it('fills the gap that an interrupted later download left', async () => {
  const harness = await createResponsesHarness(1);
  await harness.refreshResponses();
  harness.server.responses.push(buildResponse(9), buildResponse(5));
  harness.server.requestHooks = [null, () => 'google_unavailable'];
  await expect(harness.refreshResponses()).rejects.toThrow();
  expect(hasMissingResponses(harness.getState(), 3)).toBe(true);

  await harness.watchResponses('new');

  expect(harness.listCachedNumbers()).toEqual([1, 5, 9]);
});

it('finds a response that arrived on an earlier page during a slow download', async () => {
  const { server, ...harness } = await createResponsesHarness(1, 2, 3);
  server.requestHooks = [
    null,
    () => {
      server.responses = [buildResponse(4), ...server.responses, buildResponse(8)];
      jest.setSystemTime(Date.now() + 5 * 60_000);
    },
  ];
  await harness.refreshResponses();

  await harness.watchResponses('new');

  expect(harness.listCachedNumbers()).toEqual([1, 2, 3, 4, 8]);
});

it('retries a rate-limited page without starting again', async () => {
  const harness = await createResponsesHarness(1, 2, 3);
  harness.server.requestHooks = [null, () => 'rate_limited', () => 'rate_limited'];

  await Promise.all([harness.refreshResponses(), advanceTime(6_000)]);

  expect(harness.listCachedNumbers()).toEqual([1, 2, 3]);
  expect(harness.server.downloads).toEqual(['all']);
});

it('saves a page again after its write failed', async () => {
  const harness = await createResponsesHarness(1);
  jest.spyOn(harness.connection, 'runAsync').mockRejectedValueOnce(new Error('disk full'));
  await expect(harness.refreshResponses()).rejects.toThrow();
  expect(harness.getState()).toMatchObject({ errorCode: 'storage_failed', responses: [] });

  await harness.refreshResponses();

  expect(await harness.connection.getAllAsync('SELECT 1 FROM responses', [])).toHaveLength(1);
});

it('fetches the form once when an answer belongs to a question that it lacks', async () => {
  const harness = await createResponsesHarness(1);
  await harness.refreshResponses();
  expect(harness.forms.refreshForm).not.toHaveBeenCalled();
  harness.server.responses.push(buildResponse(2, { addedQuestion: 'A' }));

  await harness.refreshResponses();
  await harness.refreshResponses();

  expect(harness.forms.refreshForm).toHaveBeenCalledTimes(1);
});

it('frees the responses when the last screen closes', async () => {
  const harness = await createResponsesHarness(1);
  await harness.refreshResponses();

  harness.closeResponses();

  expect(harness.getState()).toMatchObject({ isLoaded: false, responses: [] });
});

it('ignores the failure of a download that a closed screen started', async () => {
  const harness = await createResponsesHarness(1);
  await harness.refreshResponses();
  harness.server.requestHooks = [
    () => {
      harness.closeResponses();
      harness.service.openResponses(LOCAL_ID);
      return 'google_unavailable';
    },
  ];

  await harness.refreshResponses();
  await advanceTime(0);

  expect(harness.listCachedNumbers()).toEqual([1]);
  expect(harness.getState().errorCode).toBeNull();
});

it('deletes the responses of the signed-out account only', async () => {
  const harness = await createResponsesHarness(1);
  const colleague = await harness.startService('colleague', 'local-2');
  await Promise.all([harness.refreshResponses(), colleague.refreshResponses()]);

  await harness.service.close();

  expect(await harness.listStoredLocalIds()).toEqual([{ local_id: 'local-2' }]);
});

it('writes nothing from a download that was in flight at sign-out', async () => {
  const harness = await createResponsesHarness(1, 2, 3);
  harness.server.requestHooks = [null, harness.service.close];

  await harness.refreshResponses();

  expect(await harness.listStoredLocalIds()).toEqual([]);
  expect(harness.getState().responses).toEqual([]);
});

it('keeps nothing of a form that is removed during its download', async () => {
  const harness = await createResponsesHarness(1, 2, 3);
  harness.server.requestHooks = [null, () => harness.connection.execAsync('DELETE FROM forms')];

  await harness.refreshResponses();

  expect(await harness.listStoredLocalIds()).toEqual([]);
});
