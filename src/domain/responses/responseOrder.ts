import type { FormResponse } from '../forms/types';

/** Epoch milliseconds of the submission, or of its latest edit. */
export function getSubmittedAt(response: FormResponse): number {
  return Date.parse(response.lastSubmittedTime);
}

/** Google's timestamps vary in their number of decimals, so they do not sort as text. */
export function sortOldestFirst(responses: readonly FormResponse[]): FormResponse[] {
  return responses
    .map((response) => ({ response, submittedAt: getSubmittedAt(response) }))
    .sort(
      (left, right) =>
        left.submittedAt - right.submittedAt ||
        (left.response.responseId < right.response.responseId ? -1 : 1),
    )
    .map(({ response }) => response);
}
