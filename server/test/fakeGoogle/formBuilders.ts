import type {
  ChoiceQuestion,
  Item,
  Option,
  Question,
} from '../../dev/fakeGoogle/forms/formSchemas';

export const ITEM_ID = '0000000a';
export const QUESTION_ID = '0000000b';
export const SECTION_ID = '0000000c';
export const SECTION_ITEM = { itemId: SECTION_ID, title: 'Last section', pageBreakItem: {} };
export const QUIZ_SETTINGS = { quizSettings: { isQuiz: true } };

export function buildItem(question: Question = { textQuestion: {} }, title = 'Question'): Item {
  return {
    itemId: ITEM_ID,
    title,
    questionItem: { question: { questionId: QUESTION_ID, ...question } },
  };
}

export function buildChoiceItem(
  type: ChoiceQuestion['type'],
  options: Option[],
  question: Question = {},
) {
  return buildItem({ choiceQuestion: { type, options }, ...question });
}

export function buildCreateRequest(item: Item, index = 0) {
  return { createItem: { item, location: { index } } };
}

export function buildUpdateRequest(item: Item, updateMask: string) {
  return { updateItem: { item, updateMask, location: { index: 0 } } };
}

export function buildTitleRequest(title: string) {
  return { updateFormInfo: { info: { title }, updateMask: 'title' } };
}
