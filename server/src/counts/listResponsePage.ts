import type { GoogleClients } from '../google/googleClients';
import { type ResponsePage, responsePageSchema, type ResponseQuery } from './countSchemas';
import { requestResponseList } from './requestResponseList';

// A page of 5,000, Google's default, can take longer to download than the app's request timeout.
const PAGE_SIZE = 500;

export async function listResponsePage(
  google: GoogleClients,
  formId: string,
  { pageToken, submittedSince }: ResponseQuery,
): Promise<ResponsePage> {
  const filter = submittedSince && `timestamp >= ${submittedSince}`;
  const params = { formId, pageToken, filter, pageSize: PAGE_SIZE };
  const page = await requestResponseList(google, params);
  return responsePageSchema.parse({ responses: [], ...page });
}
