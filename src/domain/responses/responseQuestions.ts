import { getItemType, type ItemType } from '../forms/itemTypes';
import { getQuestions } from '../forms/questions';
import type { ChoiceOption, Form, FormResponse, Question } from '../forms/types';
import type { CompactResponse } from './compactResponse';

/** Anything that has its own answer: a question, a grid row, or a question since deleted. */
export interface ResponseQuestion extends Question {
  type: ItemType | 'deleted';
  /** The item's title, which the rows of a grid share. */
  title: string;
  options: readonly ChoiceOption[];
}

/** The form's questions in order, then the deleted ones that `responses` have answers to. */
export function listResponseQuestions(
  form: Form,
  responses: readonly (FormResponse | CompactResponse)[],
): ResponseQuestion[] {
  const questions = listFormQuestions(form);
  const deletedQuestions = listDeletedQuestionIds(questions, responses).map(
    (questionId): ResponseQuestion => ({ questionId, type: 'deleted', title: '', options: [] }),
  );
  return [...questions, ...deletedQuestions];
}

function listFormQuestions(form: Form): ResponseQuestion[] {
  return form.items.flatMap((item) =>
    getQuestions(item).map((question) => ({
      ...question,
      type: getItemType(item),
      title: item.title ?? '',
      options: (question.choiceQuestion ?? item.questionGroupItem?.grid?.columns)?.options ?? [],
    })),
  );
}

function listDeletedQuestionIds(
  questions: readonly ResponseQuestion[],
  responses: readonly (FormResponse | CompactResponse)[],
): string[] {
  const currentIds = new Set(questions.map(({ questionId }) => questionId));
  const deletedIds = new Set<string>();
  for (const { answers = {} } of responses) {
    for (const questionId of Object.keys(answers)) {
      if (!currentIds.has(questionId)) {
        deletedIds.add(questionId);
      }
    }
  }
  return [...deletedIds].sort();
}
