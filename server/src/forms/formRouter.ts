import { type AuthenticatedRouter, createAuthenticatedRouter } from '../http/createRouter';
import { FormCreator } from './formCreator';
import {
  batchUpdateRoute,
  createFormRoute,
  getFormRoute,
  setPublishStateRoute,
} from './formRoutes';
import { getForm } from './getForm';
import { type ImageHosting, runWithHostedImages } from './runWithHostedImages';
import { sendBatch } from './sendBatch';
import { setPublishState } from './setPublishState';

export function createFormRouter(imageHosting: ImageHosting): AuthenticatedRouter {
  const formCreator = new FormCreator();
  const router = createAuthenticatedRouter();

  router.openapi(createFormRoute, async (context) => {
    const { google, session } = context.var;
    const request = context.req.valid('json');
    return context.json(await formCreator.createForm(google, session.account.sub, request), 201);
  });

  router.openapi(getFormRoute, async (context) =>
    context.json(await getForm(context.var.google, context.req.valid('param').formId), 200),
  );

  router.openapi(batchUpdateRoute, async (context) => {
    const { formId } = context.req.valid('param');
    const batch = context.req.valid('json');
    const result = await runWithHostedImages(imageHosting, batch, (requests) =>
      sendBatch(context.var.google, formId, batch.requiredRevisionId, requests),
    );
    return context.json(result, 200);
  });

  router.openapi(setPublishStateRoute, async (context) => {
    const { formId } = context.req.valid('param');
    const publishState = context.req.valid('json');
    return context.json(await setPublishState(context.var.google, formId, publishState), 200);
  });

  return router;
}
