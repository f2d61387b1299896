import type { CompactResponse } from './compactResponse';
import { createSearchMatcher } from '../text';
import { getScore } from './marks';
import type { ResponseQuestion } from './responseQuestions';

export interface Respondent {
  response: CompactResponse;
  /** The index of `response` among all responses, oldest first. */
  index: number;
  /** The e-mail address, or else the first short-text answer. */
  name: string | null;
  searchText: string;
}

export type RespondentOrder = 'time' | 'name' | 'score';

const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** `responses` must be sorted oldest first. */
export function listRespondents(
  questions: readonly ResponseQuestion[],
  responses: readonly CompactResponse[],
): Respondent[] {
  const shortTextQuestions = questions.filter(({ type }) => type === 'shortText');
  return responses.map((response, index) => {
    const email = response.respondentEmail ?? '';
    const shortText = findFirstAnswer(shortTextQuestions, response);
    return {
      response,
      index,
      name: email || shortText || null,
      searchText: `${email} ${shortText}`,
    };
  });
}

/** `selection` as it is now, wherever it has moved. If it was deleted, the one at its index. */
export function findCurrentRespondent(
  respondents: readonly Respondent[],
  selection: Respondent | null,
): Respondent | undefined {
  return (
    respondents.find(({ response }) => response.responseId === selection?.response.responseId) ??
    respondents[selection?.index ?? 0] ??
    respondents.at(-1)
  );
}

/** `getDisplayName` lets a respondent with no name be found by the label that the list shows. */
export function searchRespondents(
  respondents: readonly Respondent[],
  query: string,
  getDisplayName: (respondent: Respondent) => string,
): readonly Respondent[] {
  if (query.trim() === '') {
    return respondents;
  }
  const isMatch = createSearchMatcher(query);
  return respondents.filter((respondent) =>
    isMatch(respondent.name === null ? getDisplayName(respondent) : respondent.searchText),
  );
}

/** Newest first, A to Z with the unnamed last, or highest score first. Ties are newest first. */
export function sortRespondents(
  respondents: readonly Respondent[],
  order: RespondentOrder,
): Respondent[] {
  const newestFirst = [...respondents].reverse();
  switch (order) {
    case 'time':
      return newestFirst;
    case 'name':
      return newestFirst.sort(compareNames);
    case 'score':
      return newestFirst.sort((left, right) => getScore(right.response) - getScore(left.response));
  }
}

function compareNames(left: Respondent, right: Respondent): number {
  if (left.name === null || right.name === null) {
    return Number(left.name === null) - Number(right.name === null);
  }
  return NAME_COLLATOR.compare(left.name, right.name);
}

function findFirstAnswer(
  questions: readonly ResponseQuestion[],
  response: CompactResponse,
): string {
  for (const { questionId } of questions) {
    const text = response.answers[questionId]?.[0]?.trim();
    if (text) {
      return text;
    }
  }
  return '';
}
