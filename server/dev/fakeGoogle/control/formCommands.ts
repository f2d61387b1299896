import { z } from 'zod';

import { getAccount } from '../accounts';
import {
  ANYONE_PERMISSION_ID,
  getFileName,
  getPermissionId,
  listAccessibleFiles,
  removePermission,
  setPermission,
} from '../drive/formFiles';
import { importFormFile } from '../drive/importFormFile';
import { buildPermission } from '../drive/permissionMethods';
import { permissionBodySchema } from '../drive/permissionSchemas';
import { listRequestItems } from '../forms/formQueries';
import { batchRequestSchema } from '../forms/requestSchemas';
import { addPlaceholderImages } from '../images/placeholderImages';
import { formImportSchema, type FormSummary } from './controlSchemas';
import { defineAccountCommand, defineFormCommand, type Command } from './defineCommand';

export const FORM_COMMANDS: Record<string, Command> = {
  listForms: defineAccountCommand({}, ({ state, account }): FormSummary[] =>
    listAccessibleFiles(state, account).map((file) => ({
      formId: file.formId,
      name: getFileName(state, file),
      title: state.model.getRecord(file.formId).content.info.title ?? '',
      isAppAuthorized: account.authorizedFileIds.has(file.formId),
      isTrashed: file.isTrashed,
      responseCount: file.responsesById.size,
    })),
  ),

  importForm: defineAccountCommand(
    { formImport: formImportSchema },
    ({ state, account, formImport }) =>
      state.model.getForm(importFormFile(state, account, formImport).formId, account.sub),
  ),

  getForm: defineFormCommand({ email: z.string().optional() }, ({ state, file, email }) => {
    const reader = email ? getAccount(state, email) : file.creator;
    return state.model.getForm(file.formId, reader.sub);
  }),

  editForm: defineFormCommand(
    { requests: z.array(batchRequestSchema) },
    ({ state, file, requests }) => {
      addPlaceholderImages(state.imageStore, listRequestItems(requests));
      state.model.batchUpdate(file.formId, { requests });
      return state.model.getForm(file.formId, file.creator.sub);
    },
  ),

  expireRevisions: defineFormCommand({}, ({ state, file }) => {
    state.model.expireRevisions(file.formId);
  }),

  expireImageUrls: defineFormCommand({}, ({ state, file }) => {
    state.model.expireImageUrls(file.formId);
  }),

  trashForm: defineFormCommand({}, ({ file }) => {
    file.isTrashed = true;
  }),

  deleteForm: defineFormCommand({}, ({ state, file }) => {
    state.filesById.delete(file.formId);
    state.model.deleteForm(file.formId);
  }),

  listPermissions: defineFormCommand({}, ({ file }) => file.permissions),

  setPermission: defineFormCommand(
    { permission: permissionBodySchema },
    ({ state, file, permission }) => setPermission(state, file, buildPermission(permission)),
  ),

  unshareForm: defineFormCommand({ grantee: z.string() }, ({ state, file, grantee }) => {
    const permissionId = grantee === 'anyone' ? ANYONE_PERMISSION_ID : getPermissionId(grantee);
    removePermission(state, file, permissionId);
  }),
};
