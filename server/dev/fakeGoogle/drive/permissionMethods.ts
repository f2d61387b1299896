import { findAccount } from '../accounts';
import type { FileCall } from '../api/defineMethod';
import { getPage } from '../api/pagination';
import { assertArgument, GoogleApiError, parsePayload } from '../googleApiError';
import type { GoogleState } from '../googleState';
import {
  ANYONE_PERMISSION_ID,
  getPermissionId,
  removePermission,
  setPermission,
} from './formFiles';
import { permissionBodySchema, type Permission, type PermissionBody } from './permissionSchemas';

const MAX_PAGE_SIZE = 100;

export function buildPermission(body: PermissionBody): Permission {
  if (body.type === 'anyone') {
    return { ...body, id: ANYONE_PERMISSION_ID };
  }
  const granteeField = body.type === 'domain' ? 'domain' : 'emailAddress';
  const grantee = body[granteeField]?.toLowerCase();
  assertArgument(grantee, `${granteeField} is required for a permission of type ${body.type}`);
  return { ...body, [granteeField]: grantee, id: getPermissionId(grantee) };
}

function buildPermissionResource(state: GoogleState, permission: Permission): object {
  const displayName = findAccount(state, permission.emailAddress ?? '')?.displayName;
  // An organizer's access comes from membership of the shared drive.
  const permissionDetails = [{ role: permission.role, inherited: permission.role === 'organizer' }];
  return { kind: 'drive#permission', ...permission, displayName, permissionDetails };
}

export function listPermissions({ state, grant, file, query }: FileCall): object {
  const permissions = file.permissions.filter(
    ({ view }) => !view || view === query.includePermissionsForView,
  );
  const { elements, nextPageToken } = getPage(permissions, {
    query,
    defaultPageSize: MAX_PAGE_SIZE,
    maxPageSize: grant.account.settings.permissionsPageSize ?? MAX_PAGE_SIZE,
    listKey: file.formId,
  });
  return {
    kind: 'drive#permissionList',
    nextPageToken,
    permissions: elements.map((permission) => buildPermissionResource(state, permission)),
  };
}

export function createPermission({ state, file, query, body }: FileCall): object {
  const permission = buildPermission(parsePayload(permissionBodySchema, body));
  const { id, role, view, emailAddress } = permission;
  if (role !== (view ? 'reader' : 'writer')) {
    const message = 'A form supports role writer, or role reader with view published.';
    throw new GoogleApiError(400, message, 'invalidSharingRequest');
  }
  if (
    emailAddress &&
    query.sendNotificationEmail === 'false' &&
    !findAccount(state, emailAddress)
  ) {
    const message = `${emailAddress} has no Google account, so sendNotificationEmail must be true.`;
    throw new GoogleApiError(400, message, 'invalidSharingRequest');
  }
  // Creating a permission never lowers the grantee's role.
  const editorPermission = file.permissions.find(
    (existing) => existing.id === id && existing.role !== 'reader',
  );
  if (!editorPermission) {
    setPermission(state, file, permission);
  }
  return buildPermissionResource(state, editorPermission ?? permission);
}

export function deletePermission({ state, file, params }: FileCall): undefined {
  const { permissionId = '' } = params;
  const permission = file.permissions.find(({ id }) => id === permissionId);
  if (!permission) {
    throw new GoogleApiError(404, `Permission not found: ${permissionId}.`);
  }
  if (permission.role === 'owner' || permission.role === 'organizer') {
    const message = `A permission with role ${permission.role} cannot be removed from a file.`;
    throw new GoogleApiError(403, message, 'cannotDeletePermission');
  }
  removePermission(state, file, permissionId);
}
