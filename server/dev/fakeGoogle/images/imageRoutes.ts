import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { GoogleApiError } from '../googleApiError';
import type { GoogleState } from '../googleState';

export function createImageRoutes(state: GoogleState): Hono {
  return new Hono().get('/images/:formId/:imageId', cors(), (context) => {
    const { formId, imageId } = context.req.param();
    const { generation, expires } = context.req.query();
    const image = state.imageStore.getImage(imageId);
    if (!image) {
      throw new GoogleApiError(404);
    }
    const isCurrent = Number(generation) === state.model.getRecord(formId).imageGeneration;
    if (!isCurrent || Number(expires ?? 0) < Date.now()) {
      throw new GoogleApiError(403, 'contentUri has expired.');
    }
    return context.body(image.bytes, 200, { 'Content-Type': image.contentType });
  });
}
