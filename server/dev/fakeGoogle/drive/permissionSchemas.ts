import { z } from 'zod';

export const permissionBodySchema = z.strictObject({
  type: z.enum(['user', 'group', 'domain', 'anyone']),
  role: z.enum(['owner', 'organizer', 'writer', 'reader']),
  view: z.literal('published').optional(),
  emailAddress: z.email().optional(),
  domain: z.string().optional(),
  allowFileDiscovery: z.boolean().optional(),
});

export type PermissionBody = z.infer<typeof permissionBodySchema>;
export type Permission = PermissionBody & { id: string };
