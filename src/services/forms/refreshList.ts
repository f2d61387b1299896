import { chunk, partition } from 'es-toolkit';

import { getErrorCode } from '../../lib/getErrorCode';
import { refreshFormIfModified } from '../sync/refreshForm';
import { isAccessErrorCode } from '../sync/syncErrors';
import { addNewFiles, type FormListContext } from './formList';

const PREFETCH_CONCURRENCY = 2;
/** Leaves most of Google's 390 reads a minute to the open form. The next refresh continues. */
const MAX_PREFETCH_COUNT = 100;

export async function refreshList(context: FormListContext): Promise<void> {
  const modifiedTimes = new Map<string | null, string>();
  let pageToken: string | undefined;
  do {
    context.registry.assertRunning();
    const page = await context.formsApi.listAppFiles(pageToken);
    await addNewFiles(context, page.files);
    page.files.forEach((file) => modifiedTimes.set(file.formId, file.modifiedTime));
    pageToken = page.nextPageToken;
  } while (pageToken !== undefined);

  // An unlisted form was opened through Browse Drive, or is deleted or no longer shared.
  const [listedForms, unlistedForms] = partition(
    context.listStore.getState().summaries.filter(({ formId }) => formId !== null),
    ({ formId }) => modifiedTimes.has(formId),
  );
  const changedForms = listedForms.filter(
    ({ formId, driveModifiedTime }) => modifiedTimes.get(formId) !== driveModifiedTime,
  );
  const localIds = [...changedForms, ...unlistedForms].map(({ localId }) => localId);
  void prefetchForms(context, localIds.slice(0, MAX_PREFETCH_COUNT));
}

async function prefetchForms(context: FormListContext, localIds: string[]): Promise<void> {
  for (const group of chunk(localIds, PREFETCH_CONCURRENCY)) {
    const results = await Promise.all(group.map((localId) => prefetchForm(context, localId)));
    if (results.includes('abort')) {
      return;
    }
  }
}

/** Any failure but an access error would repeat for the remaining forms. */
async function prefetchForm(
  { registry }: FormListContext,
  localId: string,
): Promise<'continue' | 'abort'> {
  try {
    await registry.runAction(localId, refreshFormIfModified);
    return 'continue';
  } catch (error) {
    registry.getSession(localId).reportFailure(error);
    return isAccessErrorCode(getErrorCode(error)) ? 'continue' : 'abort';
  }
}
