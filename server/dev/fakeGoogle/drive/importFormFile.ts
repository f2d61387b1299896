import type { Account } from '../accounts';
import type { FormImport } from '../control/controlSchemas';
import type { PublishSettings } from '../forms/formSchemas';
import { buildPublishSettings } from '../forms/publishSettings';
import type { GoogleState } from '../googleState';
import { addPlaceholderImages } from '../images/placeholderImages';
import { addFormFile, type FormFile } from './formFiles';

function getPublishSettings({
  form,
  isLegacy,
  isPublished,
}: FormImport): PublishSettings | undefined {
  if (isLegacy) {
    return undefined;
  }
  if (isPublished === undefined && form.publishSettings) {
    return form.publishSettings;
  }
  return buildPublishSettings(isPublished ?? true);
}

export function importFormFile(
  state: GoogleState,
  owner: Account,
  formImport: FormImport,
): FormFile {
  const {
    form,
    responses = [],
    isAppAuthorized = false,
    isInSharedDrive,
    modifiedTime,
  } = formImport;
  addPlaceholderImages(state.imageStore, form.items ?? []);
  const publishSettings = getPublishSettings(formImport);
  const { formId } = state.model.importForm({ ...form, publishSettings });
  if (modifiedTime) {
    state.model.getRecord(formId).modifiedTimesMs = [Date.parse(modifiedTime)];
  }
  const file = addFormFile(state, owner, { formId, isAppAuthorized, isInSharedDrive });
  for (const response of responses) {
    file.responsesById.set(response.responseId, response);
  }
  return file;
}
