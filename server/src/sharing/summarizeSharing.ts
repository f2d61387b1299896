import type { FileAccess, Permission } from './fileAccess';
import { type Editor, editorSchema, type Sharing } from './sharingSchemas';

/** `organizer` and `fileOrganizer` are the roles above `writer` in a shared drive. */
const EDITOR_ROLES = ['owner', 'organizer', 'fileOrganizer', 'writer'];

/** A grantee type that Drive adds is listed as a group. */
const granteeTypeSchema = editorSchema.shape.granteeType.catch('group');

export function findResponderPermission(
  permissions: Permission[],
  granteeType: 'anyone' | 'domain',
): Permission | undefined {
  return permissions.find(({ type, view }) => type === granteeType && view === 'published');
}

export function parseEditor(permission: Permission): Editor {
  const isOwner = permission.role === 'owner';
  const isInherited = permission.permissionDetails?.every(({ inherited }) => inherited) ?? false;
  return editorSchema.parse({
    permissionId: permission.id,
    email: permission.emailAddress,
    displayName: permission.displayName ?? permission.domain,
    granteeType: granteeTypeSchema.parse(permission.type),
    role: isOwner ? 'owner' : 'writer',
    isRemovable: !isOwner && !isInherited,
  });
}

function getResponderAccess(
  permissions: Permission[],
): Pick<Sharing, 'responderAccess' | 'responderDomain'> {
  if (findResponderPermission(permissions, 'anyone')) {
    return { responderAccess: 'anyone' };
  }
  const responderDomain = findResponderPermission(permissions, 'domain')?.domain;
  return responderDomain
    ? { responderAccess: 'domain', responderDomain }
    : { responderAccess: 'restricted' };
}

export function summarizeSharing({ permissions, isAppAuthorized, canShare }: FileAccess): Sharing {
  const editors = permissions
    .filter(({ role }) => EDITOR_ROLES.includes(role ?? ''))
    .map(parseEditor)
    .sort((first, second) => Number(second.role === 'owner') - Number(first.role === 'owner'));
  return { ...getResponderAccess(permissions), editors, isAppAuthorized, canShare };
}
