import type { ResponseMetadata } from './compactResponse';

/** Epoch milliseconds of the submission, or of its latest edit. */
export function getSubmittedAt(response: ResponseMetadata): number {
  return Date.parse(response.lastSubmittedTime);
}

/** Google's timestamps vary in their number of decimals, so they do not sort as text. */
export function sortOldestFirst<Response extends ResponseMetadata>(
  responses: readonly Response[],
): Response[] {
  return responses
    .map((response) => ({ response, submittedAt: getSubmittedAt(response) }))
    .sort(
      (left, right) =>
        left.submittedAt - right.submittedAt ||
        (left.response.responseId < right.response.responseId ? -1 : 1),
    )
    .map(({ response }) => response);
}
