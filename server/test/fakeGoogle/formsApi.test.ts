import { describe, expect, it } from 'vitest';

import { drawPng } from '../../dev/fakeGoogle/images/drawPng';
import { isLocalUrl } from '../../dev/fakeGoogle/localUrls';
import { buildCreateRequest, buildTitleRequest } from './formBuilders';
import { startGoogleFixture } from './googleFixture';
import { startTestServer } from './startTestServer';

const { control, createUser, createUserWithForm } = await startGoogleFixture();

describe('forms.create', () => {
  it.each([
    [undefined, { isPublished: true, isAcceptingResponses: true }],
    [true, {}],
  ])('with unpublished=%s returns publishState %j', async (unpublished, publishState) => {
    const { forms } = await createUser();

    const { data } = await forms.create({ unpublished, requestBody: { info: { title: 'Quiz' } } });

    expect(data.publishSettings).toEqual({ publishState });
  });

  it('rejects fields other than the titles', async () => {
    const { forms } = await createUser();
    const requestBody = { info: { title: 'Quiz', description: 'Ten minutes' } };

    await expect(forms.create({ requestBody })).rejects.toThrow('Only info.title can be set');
  });
});

describe('forms.setPublishSettings', () => {
  it.each([
    [
      'accepting responses while unpublished',
      false,
      { isPublished: false, isAcceptingResponses: true },
    ],
    ['a missing flag', false, { isPublished: true }],
    ['a legacy form', true, { isPublished: true, isAcceptingResponses: true }],
  ])('rejects %s', async (_, isLegacy, publishState) => {
    const { forms, formId } = await createUserWithForm({ isLegacy });
    const requestBody = { publishSettings: { publishState }, updateMask: 'publishState' };

    await expect(forms.setPublishSettings({ formId, requestBody })).rejects.toMatchObject({
      status: 400,
    });
  });

  it.each(['publishState', 'publish_state', '*'])('accepts updateMask %s', async (updateMask) => {
    const { forms, formId } = await createUserWithForm({ isPublished: false });
    const publishSettings = { publishState: { isPublished: true, isAcceptingResponses: true } };

    const { data } = await forms.setPublishSettings({
      formId,
      requestBody: { publishSettings, updateMask },
    });

    expect(data.publishSettings).toEqual(publishSettings);
  });
});

describe('access', () => {
  it('returns 401 for an expired access token', async () => {
    const { forms, formId, email } = await createUserWithForm();

    await control.expireAccessTokens(email);

    await expect(forms.get({ formId })).rejects.toMatchObject({ status: 401 });
  });

  it('rejects a token with none of the scopes of the method', async () => {
    const { forms, formId } = await createUserWithForm({}, ['forms.body']);

    await expect(forms.responses.list({ formId })).rejects.toThrow(
      'insufficient authentication scopes',
    );
  });

  it('hides the responses of a form that drive.file does not cover', async () => {
    const { forms, formId } = await createUserWithForm({ isAppAuthorized: false });

    await expect(forms.responses.list({ formId })).rejects.toMatchObject({ status: 404 });
  });

  it('rejects a write by a view-only user', async () => {
    const { formId } = await createUserWithForm();
    const reader = await createUser();
    await control.shareForm(formId, reader.email, 'reader');
    const requestBody = { requests: [buildTitleRequest('Renamed')] };

    await expect(reader.forms.batchUpdate({ formId, requestBody })).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('images', () => {
  const image = drawPng({ width: 2, height: 2, backgroundColor: 0xff0000, shapes: [] });
  const headers = { 'Content-Type': image.contentType };

  async function createImageItem(sourceUri: string) {
    const { forms, formId } = await createUserWithForm();
    const requests = [buildCreateRequest({ imageItem: { image: { sourceUri } } })];
    const { data } = await forms.batchUpdate({
      formId,
      requestBody: { requests, includeFormInResponse: true },
    });
    return { formId, contentUri: data.form?.items?.[0]?.imageItem?.image?.contentUri ?? '' };
  }

  function serveImage() {
    return startTestServer(() => new Response(image.bytes, { headers }));
  }

  it('serves a copy of sourceUri at contentUri', async () => {
    const { contentUri } = await createImageItem(await serveImage());

    const response = await fetch(contentUri);

    expect(Buffer.from(await response.arrayBuffer())).toEqual(image.bytes);
  });

  it('returns 403 for an expired contentUri', async () => {
    const { formId, contentUri } = await createImageItem(await serveImage());

    await control.expireImageUrls(formId);

    expect((await fetch(contentUri)).status).toBe(403);
  });

  it('rejects a contentUri as a sourceUri', async () => {
    const { contentUri } = await createImageItem(await serveImage());

    await expect(createImageItem(contentUri)).rejects.toThrow('Failed to fetch image');
  });

  it('rejects bytes that are not an image, at the request index', async () => {
    const sourceUri = await startTestServer(() => new Response('text', { headers }));

    await expect(createImageItem(sourceUri)).rejects.toThrow(
      'Invalid requests[0]: Failed to fetch image from source_uri',
    );
  });

  it.each([
    ['http://localhost:1/image', true],
    ['http://api.invalid:8787/image', true],
    ['http://api.invalid:9999/image', false],
    ['https://other.invalid/image', false],
  ])('classifies sourceUri %s as fetchable: %s', (sourceUri, expected) => {
    const config = { url: 'http://google.invalid', apiUrl: 'http://api.invalid:8787' };

    expect(isLocalUrl(config, sourceUri)).toBe(expected);
  });
});
