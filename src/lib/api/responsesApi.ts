import type { components } from '../../generated/api';
import { type ApiClient, getReplyBody } from './apiClient';

export type ResponsePage = components['schemas']['ResponsePage'];

export interface ResponsePageQuery {
  /** Inclusive, in epoch milliseconds; `null` lists every response. */
  submittedSince: number | null;
  pageToken: string | undefined;
}

export function fetchResponsePage(
  client: ApiClient,
  formId: string,
  { submittedSince, pageToken }: ResponsePageQuery,
): Promise<ResponsePage> {
  const query = {
    pageToken,
    submittedSince: submittedSince === null ? undefined : new Date(submittedSince).toISOString(),
  };
  return getReplyBody(
    client.GET('/forms/{formId}/responses', { params: { path: { formId }, query } }),
  );
}
