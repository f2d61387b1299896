import type { GoogleClients } from '../google/googleClients';
import { callGoogle } from '../google/googleErrors';
import { type Form, formSchema } from './schemas/formSchemas';

export async function getForm(google: GoogleClients, formId: string): Promise<Form> {
  return formSchema.parse(await callGoogle(google.forms.forms.get({ formId })));
}
