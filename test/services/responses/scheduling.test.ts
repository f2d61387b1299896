import { buildResponse } from '../../support/responseBuilders';
import { advanceTime, createResponsesHarness, setUpFakeTimers } from './responsesHarness';

setUpFakeTimers();

/** A watched form with responses 1 to 3, after the full download on opening. */
async function watchForm() {
  const harness = await createResponsesHarness(1, 2, 3);
  await harness.reportCount();
  const stopWatching = await harness.watchResponses();
  expect(harness.server.downloads.splice(0)).toEqual(['all']);
  return { ...harness, stopWatching };
}

it('downloads nothing while the count stays the same', async () => {
  const harness = await watchForm();

  await advanceTime(5_000);
  await harness.reportCount();

  expect(harness.server.downloads).toEqual([]);
});

it('downloads only what is new when the total rises', async () => {
  const harness = await watchForm();
  harness.server.responses.push(buildResponse(4));

  await harness.reportCount();

  expect(harness.listCachedNumbers()).toEqual([1, 2, 3, 4]);
  expect(harness.server.downloads).toEqual(['new']);
});

it('downloads an edit, which leaves the total unchanged', async () => {
  const harness = await watchForm();
  harness.server.responses[0].lastSubmittedTime = '2027-02-01T00:00:00Z';

  await harness.reportCount();

  expect(harness.listCachedNumbers()).toEqual([2, 3, 1]);
  expect(harness.server.downloads).toEqual(['new']);
});

it.each([
  ['the oldest response', [2, 3]],
  ['the newest response', [1, 2]],
  ['one response as another arrives', [2, 3, 4]],
])('downloads everything after the deletion of %s', async (_description, responseNumbers) => {
  const harness = await watchForm();
  harness.server.responses = responseNumbers.map((number) => buildResponse(number));

  await harness.reportCount();

  expect(harness.listCachedNumbers()).toEqual(responseNumbers);
});

it('does not mistake an arrival after the count for a deletion', async () => {
  const { server, reportCount } = await watchForm();
  server.responses.push(buildResponse(4), buildResponse(5));

  await reportCount(server.responses.slice(0, -1));

  expect(server.downloads).toEqual(['new']);
});

it('downloads everything once, not at each arrival, while the server still counts a deleted response', async () => {
  const { server, reportCount } = await watchForm();

  for (const number of [4, 5, 6]) {
    server.responses.push(buildResponse(number));
    await reportCount([buildResponse(0), ...server.responses]);
  }

  expect(server.downloads).toEqual(['new', 'all', 'new', 'new']);
});

it('retries a transient failure with the same scope, and clears the error', async () => {
  const harness = await watchForm();
  harness.server.requestHooks = [() => 'google_unavailable'];
  await harness.watchResponses('all');
  expect(harness.getState().errorCode).toBe('google_unavailable');

  await advanceTime(2_000);

  expect(harness.server.downloads).toEqual(['all', 'all']);
  expect(harness.getState().errorCode).toBeNull();
});

it('does not retry a failure that needs the user', async () => {
  const harness = await createResponsesHarness(1);
  harness.server.requestHooks = [() => 'missing_scope'];

  await harness.watchResponses();
  await advanceTime(600_000);

  expect(harness.server.downloads).toEqual(['all']);
  expect(harness.getState().errorCode).toBe('missing_scope');
});

it('downloads nothing once no screen watches', async () => {
  const harness = await watchForm();
  harness.stopWatching();
  harness.server.responses.push(buildResponse(4));

  await harness.reportCount();

  expect(harness.server.downloads).toEqual([]);
});
