import type { FormFile } from '../drive/formFiles';
import { listQuestions } from '../forms/formQueries';
import { assertArgument, GoogleApiError } from '../googleApiError';
import type { GoogleState } from '../googleState';
import { deleteDefaultFields } from '../json';
import { generateInteger, generateOpaqueId } from '../seededRandom';
import { buildAnswers, getTotalScore } from './buildAnswers';
import type { AnswerValues, FormResponse, Submission } from './responseSchemas';

/** `lastSubmittedTime` has microseconds, while `createTime` has milliseconds. */
function formatSubmittedTime({ random }: GoogleState, date: Date): string {
  return date.toISOString().replace('Z', `${generateInteger(random, 100, 999)}Z`);
}

export function getResponse(file: FormFile, responseId: string): FormResponse {
  const response = file.responsesById.get(responseId);
  if (!response) {
    throw new GoogleApiError(404, `responseId ${responseId} not found in form ${file.formId}`);
  }
  return response;
}

export function addResponse(
  state: GoogleState,
  file: FormFile,
  submission: Submission,
): FormResponse {
  const submittedAt = new Date(submission.submittedAt ?? Date.now());
  const { content } = state.model.getRecord(file.formId);
  const answers = buildAnswers(content, submission.answers ?? {});
  const response = {
    responseId: `ACYDBN${generateOpaqueId(state.random, 65)}`,
    createTime: submittedAt.toISOString(),
    lastSubmittedTime: formatSubmittedTime(state, submittedAt),
    respondentEmail: submission.respondentEmail,
    answers,
    totalScore: getTotalScore(answers),
  };
  file.responsesById.set(response.responseId, response);
  return response;
}

/** Replaces the answers to the questions in `answerValues`. An empty list clears an answer. */
export function editResponse(
  state: GoogleState,
  file: FormFile,
  { responseId, answers: answerValues }: { responseId: string; answers: AnswerValues },
): FormResponse {
  const response = getResponse(file, responseId);
  const unchangedEntries = Object.entries(response.answers ?? {}).filter(
    ([questionId]) => !(questionId in answerValues),
  );
  response.answers = {
    ...Object.fromEntries(unchangedEntries),
    ...buildAnswers(state.model.getRecord(file.formId).content, answerValues),
  };
  response.totalScore = getTotalScore(response.answers);
  const editedAtMs = Math.max(Date.now(), Date.parse(response.lastSubmittedTime) + 1);
  response.lastSubmittedTime = formatSubmittedTime(state, new Date(editedAtMs));
  return response;
}

/** Regrading does not change `lastSubmittedTime`. */
export function regradeResponse(
  state: GoogleState,
  file: FormFile,
  { responseId, questionId, score }: { responseId: string; questionId: string; score: number },
): FormResponse {
  const response = getResponse(file, responseId);
  const answer = response.answers?.[questionId];
  assertArgument(answer, `Response ${responseId} has no answer for questionId ${questionId}`);
  const questions = state.model.getRecord(file.formId).content.items.flatMap(listQuestions);
  const grading = questions.find((question) => question.questionId === questionId)?.grading;
  answer.grade = { score, correct: score >= (grading?.pointValue ?? Infinity) };
  deleteDefaultFields(answer.grade);
  response.totalScore = getTotalScore(response.answers);
  return response;
}
