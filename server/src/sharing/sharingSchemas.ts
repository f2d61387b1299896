import { z } from '@hono/zod-openapi';

export const editorSchema = z
  .object({
    permissionId: z.string(),
    email: z.string().optional(),
    displayName: z.string().optional(),
    granteeType: z.enum(['user', 'group', 'domain', 'anyone']),
    role: z.enum(['owner', 'writer']),
    isRemovable: z.boolean(),
  })
  .openapi('Editor');

export const sharingSchema = z
  .object({
    responderAccess: z.enum(['anyone', 'domain', 'restricted']),
    responderDomain: z.string().optional(),
    editors: z.array(editorSchema),
    isAppAuthorized: z.boolean().describe("If false, changes need a grant from Google's picker."),
    canShare: z.boolean(),
  })
  .openapi('Sharing');

export type Editor = z.infer<typeof editorSchema>;
export type Sharing = z.infer<typeof sharingSchema>;
