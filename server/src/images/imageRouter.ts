import { ApiError } from '../http/apiError';
import { createPublicRouter, type PublicRouter } from '../http/createRouter';
import { getImageRoute } from './imageRoutes';
import type { ImageStore } from './imageStore';

export function createImageRouter(imageStore: ImageStore): PublicRouter {
  const router = createPublicRouter();

  router.openapi(getImageRoute, (context) => {
    const image = imageStore.findImage(context.req.valid('param').imageToken);
    if (!image) {
      throw new ApiError('not_found', 'imageToken belongs to no running batch');
    }
    return context.body(image.bytes, 200, { 'Content-Type': image.contentType });
  });

  return router;
}
