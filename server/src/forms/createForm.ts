import { findFormIdByName } from '../drive/driveFiles';
import type { GoogleClients } from '../google/googleClients';
import { callGoogle } from '../google/googleErrors';
import { getForm } from './getForm';
import { type CreateFormRequest, type Form, formSchema } from './schemas/formSchemas';

/** forms.create has no idempotency key, so the file is named `localId` until the app renames it. */
export async function createForm(
  google: GoogleClients,
  { title, localId, isRetry }: CreateFormRequest,
): Promise<Form> {
  const existingFormId = isRetry ? await findFormIdByName(google, localId) : undefined;
  if (existingFormId) {
    return getForm(google, existingFormId);
  }
  const requestBody = { info: { title, documentTitle: localId } };
  const form = await callGoogle(google.forms.forms.create({ unpublished: true, requestBody }));
  return formSchema.parse(form);
}
