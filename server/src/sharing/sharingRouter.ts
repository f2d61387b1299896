import { type AuthenticatedRouter, createAuthenticatedRouter } from '../http/createRouter';
import { addEditor, removeEditor, setResponderAccess } from './changeSharing';
import { getFileAccess } from './fileAccess';
import {
  addEditorRoute,
  getSharingRoute,
  removeEditorRoute,
  setResponderAccessRoute,
} from './sharingRoutes';
import { summarizeSharing } from './summarizeSharing';

export function createSharingRouter(): AuthenticatedRouter {
  const router = createAuthenticatedRouter();

  router.openapi(getSharingRoute, async (context) => {
    const { formId } = context.req.valid('param');
    return context.json(summarizeSharing(await getFileAccess(context.var.google, formId)), 200);
  });

  router.openapi(setResponderAccessRoute, async (context) => {
    const { formId } = context.req.valid('param');
    const { isOpenToAnyone } = context.req.valid('json');
    return context.json(await setResponderAccess(context.var.google, formId, isOpenToAnyone), 200);
  });

  router.openapi(addEditorRoute, async (context) => {
    const { formId } = context.req.valid('param');
    const { email } = context.req.valid('json');
    return context.json(await addEditor(context.var.google, formId, email), 201);
  });

  router.openapi(removeEditorRoute, async (context) => {
    const { formId, permissionId } = context.req.valid('param');
    await removeEditor(context.var.google, formId, permissionId);
    return context.body(null, 204);
  });

  return router;
}
