import type { Item, Question } from './types';

/** The question types that the app can create and edit. */
export type QuestionType =
  | 'radio'
  | 'checkbox'
  | 'dropdown'
  | 'shortText'
  | 'paragraph'
  | 'scale'
  | 'rating'
  | 'date'
  | 'time'
  | 'radioGrid'
  | 'checkboxGrid';

/** `unsupported` is any kind that Google adds later. */
export type ItemType =
  QuestionType | 'image' | 'section' | 'text' | 'video' | 'fileUpload' | 'unsupported';

const ITEM_TYPE_BY_CHOICE_TYPE = {
  RADIO: 'radio',
  CHECKBOX: 'checkbox',
  DROP_DOWN: 'dropdown',
} as const;

export function getItemType(item: Item): ItemType {
  if (item.questionItem) {
    return getQuestionType(item.questionItem.question);
  }
  if (item.questionGroupItem?.grid) {
    return item.questionGroupItem.grid.columns.type === 'CHECKBOX' ? 'checkboxGrid' : 'radioGrid';
  }
  if (item.pageBreakItem) {
    return 'section';
  }
  if (item.imageItem) {
    return 'image';
  }
  if (item.videoItem) {
    return 'video';
  }
  return item.textItem ? 'text' : 'unsupported';
}

function getQuestionType(question: Question): ItemType {
  if (question.choiceQuestion) {
    return ITEM_TYPE_BY_CHOICE_TYPE[question.choiceQuestion.type];
  }
  if (question.textQuestion) {
    return question.textQuestion.paragraph ? 'paragraph' : 'shortText';
  }
  if (question.scaleQuestion) {
    return 'scale';
  }
  if (question.ratingQuestion) {
    return 'rating';
  }
  if (question.dateQuestion) {
    return 'date';
  }
  if (question.timeQuestion) {
    return 'time';
  }
  return question.fileUploadQuestion ? 'fileUpload' : 'unsupported';
}
