import { listQuestions } from '../forms/formQueries';
import type { Item, Question } from '../forms/formSchemas';
import type { AnswerValues } from '../responses/responseSchemas';

export const OTHER_OPTION_VALUE = '__other_option__';
export const EMAIL_FIELD_NAME = 'emailAddress';
/** One value per visited section. The last is the current section's index. */
export const HISTORY_FIELD_NAME = 'pageHistory';

/** The name of a question in a prefilled link and in the posted form: its id in decimal. */
export function getEntryName({ questionId = '' }: Question): string {
  return `entry.${Number.parseInt(questionId, 16)}`;
}

export function getOtherEntryName(question: Question): string {
  return `${getEntryName(question)}.other_option_response`;
}

function convertInputValue(fields: URLSearchParams, question: Question, value: string): string {
  if (value === OTHER_OPTION_VALUE) {
    return fields.get(getOtherEntryName(question)) ?? '';
  }
  if (question.dateQuestion) {
    const dateTime = value.replace('T', ' ');
    return question.dateQuestion.includeYear ? dateTime : dateTime.replace(/^\d{4}-/, '');
  }
  return value.replaceAll('\r\n', '\n');
}

/** Returns the posted answer to `question` in the format of the API's `textAnswers`. */
function readValues(fields: URLSearchParams, question: Question): string[] {
  return fields
    .getAll(getEntryName(question))
    .map((value) => convertInputValue(fields, question, value))
    .filter((value) => value.trim() !== '');
}

export function readAnswers(fields: URLSearchParams, items: Item[]): AnswerValues {
  return Object.fromEntries(
    items
      .flatMap(listQuestions)
      .map((question) => [question.questionId ?? '', readValues(fields, question)]),
  );
}

export function lacksRequiredAnswer(fields: URLSearchParams, item: Item): boolean {
  return listQuestions(item).some(
    (question) => question.required && readValues(fields, question).length === 0,
  );
}
