import { ApiError } from '../http/apiError';
import { type AuthenticatedRouter, createAuthenticatedRouter } from '../http/createRouter';
import { copyForm } from './copyForm';
import { getDriveFile, listDriveFiles, renameDriveFile } from './driveFiles';
import { copyFileRoute, getFileRoute, listFilesRoute, renameFileRoute } from './driveRoutes';

export function createDriveRouter(): AuthenticatedRouter {
  const router = createAuthenticatedRouter();

  router.openapi(listFilesRoute, async (context) => {
    const query = context.req.valid('query');
    if (query.source === 'all' && !context.var.session.account.broadDriveGranted) {
      throw new ApiError('missing_scope', 'source=all requires the Browse scopes');
    }
    return context.json(await listDriveFiles(context.var.google, query), 200);
  });

  router.openapi(getFileRoute, async (context) =>
    context.json(await getDriveFile(context.var.google, context.req.valid('param').formId), 200),
  );

  router.openapi(renameFileRoute, async (context) => {
    const { formId } = context.req.valid('param');
    const { name } = context.req.valid('json');
    return context.json(await renameDriveFile(context.var.google, formId, name), 200);
  });

  router.openapi(copyFileRoute, async (context) => {
    const { formId } = context.req.valid('param');
    const { name } = context.req.valid('json');
    return context.json(await copyForm(context.var.google, formId, name), 201);
  });

  return router;
}
