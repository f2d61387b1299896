import { z } from '@hono/zod-openapi';

import { pageTokenSchema } from '../http/routeContract';

export const driveFileSchema = z
  .object({
    formId: z.string(),
    name: z.string(),
    modifiedTime: z.string(),
    canEdit: z.boolean(),
    isAppAuthorized: z.boolean(),
    isOwnedByUser: z.boolean(),
    ownerName: z.string().optional(),
    isTrashed: z.boolean(),
  })
  .openapi('DriveFile');

export const driveFilePageSchema = z
  .object({ files: z.array(driveFileSchema), nextPageToken: z.string().optional() })
  .openapi('DriveFilePage');

export const driveFileQuerySchema = z.object({
  source: z.enum(['app', 'all']).describe('app: files that this app created or was given.'),
  search: z.string().trim().max(300).optional(),
  pageToken: pageTokenSchema.optional(),
});

export type DriveFile = z.infer<typeof driveFileSchema>;
export type DriveFilePage = z.infer<typeof driveFilePageSchema>;
export type DriveFileQuery = z.infer<typeof driveFileQuerySchema>;
