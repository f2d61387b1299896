import { z } from '@hono/zod-openapi';

import { googleIdSchema } from '../http/routeContract';

export const accountSchema = z
  .object({
    sub: z.string(),
    displayName: z.string(),
    scopes: z.array(z.string()),
    broadDriveGranted: z.boolean(),
  })
  .openapi('Account');

export const authorizationCodeSchema = z.object({
  code: z.string().min(1).max(2048),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});

export const grantRequestSchema = authorizationCodeSchema.extend({
  access: z.enum(['browse', 'pickFile']),
  formId: googleIdSchema.optional().describe('Required when access is pickFile.'),
});

export type Account = z.infer<typeof accountSchema>;
export type AuthorizationCode = z.infer<typeof authorizationCodeSchema>;

export interface Session {
  sessionId: string;
  account: Account;
}
