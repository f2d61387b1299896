import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import {
  DAY_MS,
  expectError,
  startTestStack,
  type TestStack,
  type TestUser,
} from '../support/testStack';

let stack: TestStack;
let user: TestUser;

beforeEach(async () => {
  stack = await startTestStack();
  user = await stack.createUser();
});

describe('POST /forms', () => {
  it('creates an unpublished form with an empty item list', async () => {
    const form = await user.createForm('Unit 3');

    expect(form).toMatchObject({ info: { title: 'Unit 3' }, items: [] });
    expect((await stack.google.getForm(form.formId)).publishSettings).toEqual({ publishState: {} });
  });

  it('cleans the whitespace of a pasted title', async () => {
    expect((await user.createForm('  Unit\r\n\n 3 ')).info.title).toBe('Unit 3');
  });

  it.each([
    ['blank', ' \n '],
    ['301-character', 'x'.repeat(301)],
  ])('refuses a %s title and names the field', async (_description, title) => {
    const reply = await user.post('/forms', { title, localId: randomUUID(), isRetry: false });

    expectError(reply, 400, 'invalid_request');
    expect(reply.body.message).toMatch(/^title: /);
  });

  it.each(['loseReply', 503] as const)(
    'creates one form when a retry follows fault %s',
    async (effect) => {
      const request = { title: 'Unit 3', localId: randomUUID() };
      await stack.google.addFault(user.email, { method: 'forms.create', effect });
      expectError(
        await user.post('/forms', { ...request, isRetry: false }),
        502,
        'google_unavailable',
      );

      const reply = await user.post('/forms', { ...request, isRetry: true });

      expect(await stack.google.listForms(user.email)).toMatchObject([
        { formId: reply.body.formId },
      ]);
    },
  );

  it('returns the first form to a retry before Drive lists it', async () => {
    await stack.google.configureAccount(user.email, { fileListLagMs: DAY_MS });
    const request = { title: 'Unit 3', localId: randomUUID() };
    const firstReply = await user.post('/forms', { ...request, isRetry: false });

    const reply = await user.post('/forms', { ...request, isRetry: true });

    expect(reply).toMatchObject({ status: 201, body: firstReply.body });
  });

  it('creates one form when a retry overlaps the first attempt', async () => {
    await stack.google.configureAccount(user.email, { fileListLagMs: DAY_MS });
    const request = { title: 'Unit 3', localId: randomUUID() };

    await Promise.all([false, true].map((isRetry) => user.post('/forms', { ...request, isRetry })));

    expect(await stack.google.listForms(user.email)).toHaveLength(1);
  });

  it('creates one form when the first retry fails', async () => {
    await stack.google.configureAccount(user.email, { fileListLagMs: DAY_MS });
    await stack.google.addFault(user.email, { method: 'forms.get', effect: 503 });
    const request = { title: 'Unit 3', localId: randomUUID() };

    for (const isRetry of [false, true, true]) {
      await user.post('/forms', { ...request, isRetry });
    }

    expect(await stack.google.listForms(user.email)).toHaveLength(1);
  });

  it("does not match a retry with another account's localId", async () => {
    const otherUser = await stack.createUser();
    const request = { title: 'Unit 3', localId: randomUUID() };
    await user.post('/forms', { ...request, isRetry: false });

    await otherUser.post('/forms', { ...request, isRetry: true });

    expect(await stack.google.listForms(otherUser.email)).toHaveLength(1);
  });

  it("returns a Workspace account's default e-mail collection", async () => {
    await stack.google.configureAccount(user.email, { workspaceDomain: 'example.org' });

    expect((await user.createForm()).settings).toEqual({ emailCollectionType: 'VERIFIED' });
  });
});

describe('PUT /forms/{formId}/publish-state', () => {
  it.each([
    [true, true, true],
    [true, false, false],
    [false, true, false],
  ])(
    'stores published %s and accepting %s as accepting %s',
    async (isPublished, isAcceptingResponses, expected) => {
      const { formId } = await user.importForm('Unit 3', { isPublished: !isPublished });

      const reply = await user.put(`/forms/${formId}/publish-state`, {
        isPublished,
        isAcceptingResponses,
      });

      expect(reply.body).toEqual({ isPublished, isAcceptingResponses: expected });
      const { publishSettings } = await stack.google.getForm(formId);
      expect(publishSettings?.publishState?.isAcceptingResponses ?? false).toBe(expected);
    },
  );

  it('reports that a legacy form has no publish settings', async () => {
    const { formId } = await user.importForm('Legacy form', { isLegacy: true });

    const reply = await user.put(`/forms/${formId}/publish-state`, {
      isPublished: true,
      isAcceptingResponses: true,
    });

    expectError(reply, 400, 'publish_unsupported');
  });
});
