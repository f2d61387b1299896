import { assert, beforeEach, describe, expect, it, vi } from 'vitest';

import { FormsModel } from '../../dev/fakeGoogle/forms/formsModel';
import { buildImageRequest, buildQuestionRequest, PNG_BASE64 } from '../support/batchRequests';
import { expectError, startTestStack, type TestStack, type TestUser } from '../support/testStack';

const MAX_IMAGE_BYTES = 1000;

let stack: TestStack;
let user: TestUser;
let form: { formId: string; revisionId: string };

beforeEach(async () => {
  stack = await startTestStack({ MAX_IMAGE_BYTES: String(MAX_IMAGE_BYTES) });
  user = await stack.createUser();
  form = await user.createForm();
  await stack.google.clearRequests(user.email);
});

describe('POST /forms/{formId}/batch-update', () => {
  it('applies a batch with one Google call', async () => {
    const reply = await user.sendBatch(form, [buildQuestionRequest('Name')]);

    expect(reply.body.form.items).toMatchObject([{ title: 'Name' }]);
    expect(await user.listGoogleCalls()).toEqual(['forms.batchUpdate']);
  });

  it('returns the revision that the next batch requires', async () => {
    const { revisionId } = (await user.sendBatch(form, [buildQuestionRequest('Name')])).body;

    const reply = await user.sendBatch({ ...form, revisionId }, [buildQuestionRequest('Class', 1)]);

    expect(reply.status).toBe(200);
  });

  it("answers 409 to a stale revision and keeps the co-editor's change", async () => {
    await stack.google.editForm(form.formId, [buildQuestionRequest('Remote')]);

    const reply = await user.sendBatch(form, [{ deleteItem: { location: { index: 0 } } }]);

    expectError(reply, 409, 'revision_conflict');
    expect((await stack.google.getForm(form.formId)).items).toMatchObject([{ title: 'Remote' }]);
  });

  it.each([0, 1])('names request %i when Google refuses it', async (invalidIndex) => {
    const requests = [0, 1].map((index) =>
      buildQuestionRequest(index === invalidIndex ? 'Two\nlines' : 'Name', index),
    );

    const reply = await user.sendBatch(form, requests);

    expect(reply.body).toEqual({
      code: 'google_rejected',
      message: 'Displayed text cannot contain newlines',
      requestIndex: invalidIndex,
    });
  });

  it.each([
    [503, 502, 'google_unavailable'],
    [429, 429, 'rate_limited'],
    [400, 502, 'google_unavailable'],
  ] as const)(
    'does not answer 400 when the revision comparison fails with %i',
    async (effect, status, code) => {
      await stack.google.expireRevisions(form.formId);
      await stack.google.addFault(user.email, { method: 'forms.get', effect });

      expectError(await user.sendBatch(form, [buildQuestionRequest('Name')]), status, code);
    },
  );

  it("reports Google's item limit with no request index", async () => {
    const requests = Array.from({ length: 450 }, (_, index) => buildQuestionRequest('Name', index));

    const reply = await user.sendBatch(form, requests);

    expectError(reply, 400, 'form_too_large');
    expect(reply.body.requestIndex).toBeUndefined();
  });

  it.each([
    ['no request', []],
    ['a request with no kind', [{}]],
    ['a location with no index', [{ deleteItem: { location: {} } }]],
  ])('refuses %s without calling Google', async (_description, requests) => {
    expectError(await user.sendBatch(form, requests), 400, 'invalid_request');
    expect(await user.listGoogleCalls()).toEqual([]);
  });

  it('refuses an empty requiredRevisionId, which Google could read as no check', async () => {
    const reply = await user.sendBatch({ ...form, revisionId: '' }, [buildQuestionRequest('Name')]);

    expectError(reply, 400, 'invalid_request');
  });

  it('reports a reply with no revision as a lost reply', async () => {
    const batchUpdate = vi.spyOn(FormsModel.prototype, 'batchUpdate');
    batchUpdate.mockReturnValueOnce({ replies: [{}], writeControl: { requiredRevisionId: '' } });

    const reply = await user.sendBatch(form, [buildQuestionRequest('Name')]);

    expectError(reply, 502, 'google_unavailable');
  });
});

describe('batch images', () => {
  const pngImage = { requestIndex: 0, base64: PNG_BASE64 };
  const oversizedPng = Buffer.concat([Buffer.from(PNG_BASE64, 'base64')], MAX_IMAGE_BYTES + 1);

  it('serves the image to Google during the batch', async () => {
    const reply = await user.sendBatch(form, [buildImageRequest()], [pngImage]);

    const storedImage = await fetch(reply.body.form.items[0].imageItem.image.contentUri);
    expect(Buffer.from(await storedImage.arrayBuffer()).toString('base64')).toBe(PNG_BASE64);
  });

  it.each([
    ['an applied', 'Name'],
    ['a refused', 'Two\nlines'],
  ])('drops the image after %s batch', async (_description, title) => {
    await user.sendBatch(form, [buildImageRequest(), buildQuestionRequest(title, 1)], [pngImage]);

    const sentRequests = JSON.stringify(await stack.google.listRequests(user.email));
    const imagePath = sentRequests.match(/\/images\/[\w-]{43}/)?.[0];
    assert(imagePath);
    expectError(await stack.anonymous.get(imagePath), 404, 'not_found');
  });

  it.each([
    ['an SVG file', Buffer.from('<svg></svg>')],
    ['an empty file', Buffer.alloc(0)],
    ['an oversized PNG file', oversizedPng],
  ])('refuses %s and names its request', async (_description, bytes) => {
    const requests = [buildQuestionRequest('Name'), buildImageRequest(1)];

    const reply = await user.sendBatch(form, requests, [
      { requestIndex: 1, base64: bytes.toString('base64') },
    ]);

    expect(reply.body).toMatchObject({ code: 'image_rejected', requestIndex: 1 });
  });

  it('refuses an image for a request that has no image item', async () => {
    const reply = await user.sendBatch(form, [buildQuestionRequest('Name')], [pngImage]);

    expectError(reply, 400, 'invalid_request');
  });

  it('reports an image that Google cannot fetch', async () => {
    const request = buildImageRequest(0, { sourceUri: `${stack.apiUrl}/images/expired` });

    const reply = await user.sendBatch(form, [request]);

    expect(reply.body).toMatchObject({ code: 'image_rejected', requestIndex: 0 });
  });
});
