import type { Form } from '../forms/types';
import type { CompactResponse } from './compactResponse';
import { getMaxScore } from './marks';
import { listMostMissed, type ScoreSummary, summarizeScores } from './quizInsights';
import { listResponseQuestions } from './responseQuestions';
import { type QuestionSummary, summarizeQuestion } from './summarizeQuestion';
import { type AnswerTally, tallyAnswers } from './tallyAnswers';
import { buildTimeline, type Timeline } from './timeline';

export interface ResponseSummary {
  total: number;
  timeline: Timeline;
  /** `null` unless the form is a quiz with points. */
  scores: ScoreSummary | null;
  mostMissed: AnswerTally[];
  questions: QuestionSummary[];
}

/** `responses` must be sorted oldest first, and not empty. */
export function summarizeResponses(
  form: Form,
  responses: readonly CompactResponse[],
): ResponseSummary {
  const tallies = tallyAnswers(listResponseQuestions(form, responses), responses);
  const maxScore = getMaxScore(form);
  return {
    total: responses.length,
    timeline: buildTimeline(responses),
    scores: maxScore === null ? null : summarizeScores(responses, maxScore),
    mostMissed: listMostMissed(tallies),
    questions: tallies.map(summarizeQuestion),
  };
}
