import { z } from 'zod';

import { coversFile } from '../api/accessChecks';
import type { ApiCall, FileCall } from '../api/defineMethod';
import { getPage } from '../api/pagination';
import { defineMessage } from '../forms/formSchemas';
import { assertArgument, parsePayload } from '../googleApiError';
import { parseFileQuery } from './fileQuery';
import { buildFileResource, buildUserResource, type FileResource } from './fileResource';
import { addFormFile, getFileName, listAccessibleFiles } from './formFiles';

const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 1_000;

const fileBodySchema = defineMessage({ name: z.string().min(1) });
const orderBySchema = z.tuple([
  z.enum(['name', 'createdTime', 'modifiedTime']),
  z.literal('desc').optional(),
]);

function sortFiles(files: FileResource[], orderBy: string | undefined): FileResource[] {
  // Without `orderBy` the order is arbitrary.
  const [field, direction] = orderBy
    ? parsePayload(orderBySchema, orderBy.split(' '))
    : (['id', undefined] as const);
  const sign = direction === 'desc' ? -1 : 1;
  return [...files].sort((first, second) => sign * first[field].localeCompare(second[field]));
}

export function listFiles({ state, grant, query }: ApiCall): object {
  const { account } = grant;
  const includesSharedDrives =
    query.supportsAllDrives === 'true' && query.includeItemsFromAllDrives === 'true';
  assertArgument(
    query.corpora !== 'allDrives' || includesSharedDrives,
    'corpora=allDrives requires supportsAllDrives and includeItemsFromAllDrives',
  );
  assertArgument(
    Number(query.pageSize ?? 0) <= MAX_PAGE_SIZE,
    `pageSize must be at most ${MAX_PAGE_SIZE}`,
  );
  const { fileListLagMs } = account.settings;
  const files = listAccessibleFiles(state, account)
    .filter((file) => !fileListLagMs || Date.parse(file.createdTime) + fileListLagMs <= Date.now())
    .filter((file) => coversFile(grant, 'drive.files.list', file.formId))
    .filter((file) => includesSharedDrives || !file.isInSharedDrive)
    .map((file) => buildFileResource(state, file, account))
    .filter(parseFileQuery(query.q ?? ''));
  const { elements, nextPageToken } = getPage(sortFiles(files, query.orderBy), {
    query,
    defaultPageSize: DEFAULT_PAGE_SIZE,
    maxPageSize: account.settings.filesPageSize ?? MAX_PAGE_SIZE,
    listKey: JSON.stringify([query.q, query.orderBy]),
  });
  return { kind: 'drive#fileList', nextPageToken, incompleteSearch: false, files: elements };
}

export function getFile({ state, grant, file }: FileCall): FileResource {
  return buildFileResource(state, file, grant.account);
}

export function updateFile(call: FileCall): FileResource {
  const { name } = parsePayload(fileBodySchema, call.body ?? {});
  if (name !== undefined) {
    call.state.model.renameDocument(call.file.formId, name);
  }
  return getFile(call);
}

export function copyFile(call: FileCall): FileResource {
  const { state, grant, file, body } = call;
  const { name = `Copy of ${getFileName(state, file)}` } = parsePayload(fileBodySchema, body ?? {});
  const formId = state.model.copyForm(file.formId, name);
  const copiedFile = addFormFile(state, grant.account, { formId, isAppAuthorized: true });
  return getFile({ ...call, file: copiedFile });
}

export function getAbout({ grant, query }: ApiCall): object {
  assertArgument(query.fields, "The 'fields' parameter is required for this method.");
  return { kind: 'drive#about', user: buildUserResource(grant.account, grant.account) };
}
