import type { GoogleClients } from '../google/googleClients';
import { callGoogle } from '../google/googleErrors';
import { parseGoogleForm } from './parseGoogleForm';
import type { Form } from './schemas/formSchemas';

export async function getForm(google: GoogleClients, formId: string): Promise<Form> {
  return parseGoogleForm(await callGoogle(google.forms.forms.get({ formId })));
}
