import type { ChoiceQuestion, FormJson, Image, Item, Option, Question } from './formSchemas';
import type { BatchRequest } from './requestSchemas';

export function isQuiz(form: FormJson): boolean {
  return form.settings?.quizSettings?.isQuiz === true;
}

export function collectsEmail(form: FormJson): boolean {
  return (form.settings?.emailCollectionType ?? 'DO_NOT_COLLECT') !== 'DO_NOT_COLLECT';
}

export function listRequestItems(requests: BatchRequest[]): Item[] {
  return requests.flatMap((request) => request.createItem?.item ?? request.updateItem?.item ?? []);
}

export function listQuestions(item: Item): Question[] {
  const question = item.questionItem?.question;
  return question ? [question] : (item.questionGroupItem?.questions ?? []);
}

/** The choices of a choice question, or the columns of a grid. */
export function getChoices(item: Item): ChoiceQuestion | undefined {
  return item.questionItem?.question?.choiceQuestion ?? item.questionGroupItem?.grid?.columns;
}

export function listOptions(item: Item): Option[] {
  return getChoices(item)?.options ?? [];
}

/** The values that a respondent can select in a choice, grid, scale or rating item. */
export function listSelectableValues(item: Item): string[] {
  const { scaleQuestion, ratingQuestion } = item.questionItem?.question ?? {};
  const high = scaleQuestion?.high ?? ratingQuestion?.ratingScaleLevel;
  if (high === undefined) {
    return listOptions(item).flatMap((option) => option.value ?? []);
  }
  const low = scaleQuestion ? (scaleQuestion.low ?? 0) : 1;
  return Array.from({ length: high - low + 1 }, (_, index) => String(low + index));
}

export function listCorrectValues(question: Question): string[] {
  return (question.grading?.correctAnswers?.answers ?? []).map((answer) => answer.value ?? '');
}

export function listImages(item: Item): Image[] {
  return [item.imageItem, item.questionItem, item.questionGroupItem, ...listOptions(item)].flatMap(
    (parent) => parent?.image ?? [],
  );
}
