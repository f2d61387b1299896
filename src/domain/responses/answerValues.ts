import type { Answer } from '../forms/types';

/** One value per ticked box or uploaded file; none if the question was skipped. */
export function getAnswerValues(answer: Answer | undefined): string[] {
  const values =
    answer?.textAnswers?.answers?.map(({ value = '' }) => value) ??
    answer?.fileUploadAnswers?.answers?.map(({ fileName, fileId = '' }) => fileName ?? fileId) ??
    [];
  return values.includes('') ? values.filter((value) => value !== '') : values;
}
