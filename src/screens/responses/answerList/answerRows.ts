import type { Respondent } from '../../../domain/responses/respondents';
import type { OptionCount, QuestionSummary } from '../../../domain/responses/summarizeQuestion';
import { formatWrittenAnswer } from '../formatAnswer';
import { getOptionLabel } from '../labels';

export type AnswerRow = { key: string; searchText: string } & (
  | { kind: 'option'; optionCount: OptionCount }
  | { kind: 'text'; text: string; respondent: Respondent }
);

/** Every option, then every written answer, newest first. */
export function listAnswerRows(
  summary: QuestionSummary,
  respondents: readonly Respondent[],
): AnswerRow[] {
  const optionRows = summary.optionCounts.map((optionCount): AnswerRow => ({
    kind: 'option',
    key: `option ${optionCount.value}`,
    searchText: getOptionLabel(optionCount),
    optionCount,
  }));
  const textResponses = new Set(summary.textResponses);
  const textRows = respondents
    .filter(({ response }) => textResponses.has(response))
    .map((respondent): AnswerRow => {
      const text = formatWrittenAnswer(summary, respondent.response);
      const searchText = `${text} ${respondent.searchText}`;
      return { kind: 'text', key: respondent.response.responseId, searchText, text, respondent };
    });
  return [...optionRows, ...textRows.reverse()];
}
