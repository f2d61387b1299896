import type { GoogleClients } from '../google/googleClients';
import { callGoogle } from '../google/googleErrors';
import { type ResponsePage, responsePageSchema, type ResponseQuery } from './countSchemas';

// About 2 MB at 30 questions. Google's default of 5,000 would exceed the app's request timeout.
const PAGE_SIZE = 500;

export async function listResponsePage(
  google: GoogleClients,
  formId: string,
  { pageToken, submittedSince }: ResponseQuery,
): Promise<ResponsePage> {
  const filter = submittedSince && `timestamp >= ${submittedSince}`;
  const request = google.forms.forms.responses.list({
    formId,
    pageToken,
    filter,
    pageSize: PAGE_SIZE,
  });
  return responsePageSchema.parse({ responses: [], ...(await callGoogle(request)) });
}
