import { identity } from 'es-toolkit';

import { mapQuestions } from '../../ops/mapQuestions';
import { generateId } from '../generateId';
import type { QuestionType } from '../itemTypes';
import type { Item, Question } from '../types';
import { editAnswer } from './editAnswer';
import type { DefaultLabelFormatter } from './labels';
import { setTitle } from './questionEdits';

export const QUESTION_TYPES: readonly QuestionType[] = [
  'radio',
  'checkbox',
  'dropdown',
  'shortText',
  'paragraph',
  'scale',
  'rating',
  'date',
  'time',
  'radioGrid',
  'checkboxGrid',
];

const DEFAULT_LEVEL_COUNT = 5;

const CHOICE_TYPE_BY_QUESTION_TYPE = {
  radio: 'RADIO',
  checkbox: 'CHECKBOX',
  dropdown: 'DROP_DOWN',
  radioGrid: 'RADIO',
  checkboxGrid: 'CHECKBOX',
} as const;

export interface ItemDefaults {
  formatDefaultLabel: DefaultLabelFormatter;
  createId: () => string;
}

export function createItem(type: QuestionType | 'section', defaults: ItemDefaults): Item {
  const { formatDefaultLabel, createId } = defaults;
  const itemId = createId();
  if (type === 'section') {
    return { itemId, pageBreakItem: {} };
  }
  const questionId = createId();
  if (type === 'radioGrid' || type === 'checkboxGrid') {
    const questions = [{ questionId, rowQuestion: { title: formatDefaultLabel('rows', 1) } }];
    const options = [{ value: formatDefaultLabel('columns', 1) }];
    const columns = { type: CHOICE_TYPE_BY_QUESTION_TYPE[type], options };
    return { itemId, questionGroupItem: { questions, grid: { columns } } };
  }
  const kind = createQuestionKind(type, formatDefaultLabel('options', 1));
  return { itemId, questionItem: { question: { questionId, ...kind } } };
}

export function createImageItem(sourceUri: string, createId: () => string = generateId): Item {
  return { itemId: createId(), imageItem: { image: { sourceUri } } };
}

/** Requires `canDuplicateItem(item)`. The copy has new ids and no line breaks in its labels. */
export function copyItem(item: Item, itemId: string, createId: () => string = generateId): Item {
  const copy = mapQuestions({ ...item, itemId }, (question) => ({
    ...question,
    questionId: createId(),
  }));
  return setTitle(editAnswer(copy, identity), item.title ?? '');
}

function createQuestionKind(
  type: Exclude<QuestionType, 'radioGrid' | 'checkboxGrid'>,
  optionLabel: string,
): Omit<Question, 'questionId'> {
  switch (type) {
    case 'radio':
    case 'checkbox':
    case 'dropdown': {
      const options = [{ value: optionLabel }];
      return { choiceQuestion: { type: CHOICE_TYPE_BY_QUESTION_TYPE[type], options } };
    }
    case 'shortText':
      return { textQuestion: {} };
    case 'paragraph':
      return { textQuestion: { paragraph: true } };
    case 'scale':
      return { scaleQuestion: { low: 1, high: DEFAULT_LEVEL_COUNT } };
    case 'rating':
      return { ratingQuestion: { ratingScaleLevel: DEFAULT_LEVEL_COUNT, iconType: 'STAR' } };
    case 'date':
      return { dateQuestion: { includeYear: true } };
    case 'time':
      return { timeQuestion: {} };
  }
}
