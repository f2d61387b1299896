import { pick } from 'es-toolkit';

import type { Answer, FormResponse } from '../forms/types';

const METADATA_KEYS = [
  'responseId',
  'createTime',
  'lastSubmittedTime',
  'respondentEmail',
  'totalScore',
] as const;

export type ResponseMetadata = Pick<FormResponse, (typeof METADATA_KEYS)[number]>;

/**
 * A response as the app stores and reads it. `FormResponse` wraps each value in four objects, which
 * more than triples its size and its parse time. Both records are keyed by `questionId`.
 */
export interface CompactResponse extends ResponseMetadata {
  /** A skipped question has no entry. */
  answers: Record<string, string[]>;
  grades: Record<string, { score?: number; correct?: boolean }>;
}

export function toCompactResponse(response: FormResponse): CompactResponse {
  const answers: CompactResponse['answers'] = {};
  const grades: CompactResponse['grades'] = {};
  for (const [questionId, answer] of Object.entries(response.answers ?? {})) {
    const values = getAnswerValues(answer);
    if (values.length > 0) {
      answers[questionId] = values;
    }
    if (answer.grade) {
      grades[questionId] = pick(answer.grade, ['score', 'correct']);
    }
  }
  return { ...pick(response, METADATA_KEYS), answers, grades };
}

/** One value per ticked box or uploaded file. Whitespace alone is no answer. */
export function getAnswerValues({ textAnswers, fileUploadAnswers }: Answer): string[] {
  const values =
    textAnswers?.answers?.map(({ value = '' }) => value) ??
    fileUploadAnswers?.answers?.map(({ fileName, fileId = '' }) => fileName ?? fileId) ??
    [];
  return values.filter((value) => value.trim() !== '');
}
