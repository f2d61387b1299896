import { Hono } from 'hono';

import { defineFileMethod, defineMethod } from '../api/defineMethod';
import type { HttpEnv } from '../api/runAccountRequest';
import type { GoogleState } from '../googleState';
import { copyFile, getAbout, getFile, listFiles, updateFile } from './fileMethods';
import { createPermission, deletePermission, listPermissions } from './permissionMethods';

// What Drive returns when a request has no `fields` parameter.
const FILE_FIELDS = 'kind,id,name,mimeType';
const FILE_LIST_FIELDS = `kind,nextPageToken,incompleteSearch,files(${FILE_FIELDS})`;
const PERMISSION_FIELDS = 'kind,id,type,role';
const PERMISSION_LIST_FIELDS = `kind,nextPageToken,permissions(${PERMISSION_FIELDS})`;

export function createDriveRoutes(state: GoogleState): Hono<HttpEnv> {
  return new Hono<HttpEnv>()
    .get('/about', defineMethod(state, 'drive.about.get', getAbout))
    .get('/files', defineMethod(state, 'drive.files.list', listFiles, FILE_LIST_FIELDS))
    .get('/files/:formId', defineFileMethod(state, 'drive.files.get', getFile, FILE_FIELDS))
    .patch('/files/:formId', defineFileMethod(state, 'drive.files.update', updateFile, FILE_FIELDS))
    .post('/files/:formId/copy', defineFileMethod(state, 'drive.files.copy', copyFile, FILE_FIELDS))
    .get(
      '/files/:formId/permissions',
      defineFileMethod(state, 'drive.permissions.list', listPermissions, PERMISSION_LIST_FIELDS),
    )
    .post(
      '/files/:formId/permissions',
      defineFileMethod(state, 'drive.permissions.create', createPermission, PERMISSION_FIELDS),
    )
    .delete(
      '/files/:formId/permissions/:permissionId',
      defineFileMethod(state, 'drive.permissions.delete', deletePermission),
    );
}
