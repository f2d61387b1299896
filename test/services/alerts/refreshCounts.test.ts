import { setUpAlerts } from '../../support/alerts/alertsHarness';

async function setUpForms(formCount: number) {
  const { harness, form, server } = await setUpAlerts();
  const forms = [form];
  while (forms.length < formCount) {
    forms.push(await harness.addForm());
  }
  return { harness, server, forms, localIds: forms.map(({ localId }) => localId) };
}

it('skips a count younger than maxAgeMs', async () => {
  const { harness, server, localIds } = await setUpForms(1);
  await harness.alerts.refreshCounts(localIds);

  await harness.alerts.refreshCounts(localIds, { maxAgeMs: 1_000 });

  expect(server.calls).toHaveLength(1);
});

it('fetches a count older than maxAgeMs', async () => {
  const { harness, forms, localIds } = await setUpForms(1);
  await harness.alerts.refreshCounts(localIds);
  forms[0].submitResponses(2);
  await jest.advanceTimersByTimeAsync(1_000);

  await harness.alerts.refreshCounts(localIds, { maxAgeMs: 1_000 });

  expect(forms[0].getTotal()).toBe(2);
});

it('keeps three requests in flight, and drops the rest on abort', async () => {
  const { harness, server, localIds } = await setUpForms(8);
  const abortController = new AbortController();
  const deliverReplies = server.holdReplies();
  const refresh = harness.alerts.refreshCounts(localIds, { signal: abortController.signal });
  await jest.advanceTimersByTimeAsync(0);

  abortController.abort();
  deliverReplies();
  await refresh;

  expect(server.calls).toHaveLength(3);
});

it('refreshes the other forms when one is unreadable', async () => {
  const { harness, server, forms, localIds } = await setUpForms(2);
  server.formErrorCodes.set(forms[0].formId, 'forbidden');

  await harness.alerts.refreshCounts(localIds);

  expect(forms.map((form) => form.getTotal())).toEqual([undefined, 0]);
});

it('retries a rate-limited request', async () => {
  const { harness, server, forms, localIds } = await setUpForms(1);
  server.outageErrorCode = 'rate_limited';
  const refresh = harness.alerts.refreshCounts(localIds);
  await jest.advanceTimersByTimeAsync(0);

  server.outageErrorCode = null;
  await jest.advanceTimersByTimeAsync(2_000);
  await refresh;

  expect(forms[0].getTotal()).toBe(0);
});

it('rejects when the server is unreachable', async () => {
  const { harness, server, localIds } = await setUpForms(1);
  server.outageErrorCode = 'network_unreachable';

  await expect(harness.alerts.refreshCounts(localIds)).rejects.toMatchObject({
    code: 'network_unreachable',
  });
});
