import { mapQuestions } from '../../ops/mapQuestions';
import { normalizeLine, normalizeParagraph } from '../../text';
import { RATING_RANGE, SCALE_HIGH_RANGE, SCALE_LOW_RANGE } from '../limits';
import type { FormImage, Item, Question, RatingQuestion, ScaleQuestion } from '../types';
import { canHaveOtherOption, canSetRequired } from './capabilities';
import { editAnswer, editQuestions, mapChoices, mapOptions } from './editAnswer';
import { isIntegerInRange } from './integerRange';

export function setTitle(item: Item, title: string): Item {
  return { ...item, title: normalizeLine(title) };
}

export function setDescription(item: Item, description: string): Item {
  return { ...item, description: normalizeParagraph(description) };
}

/** In a grid, this applies to every row. */
export function setRequired(item: Item, isRequired: boolean): Item {
  if (!canSetRequired(item)) {
    return item;
  }
  const editedItem = mapQuestions(item, (question) => ({ ...question, required: isRequired }));
  // A grid's rows are a list, which is written back whole.
  return item.questionGroupItem ? editAnswer(item, () => editedItem) : editedItem;
}

export function setOtherOption(item: Item, hasOther: boolean): Item {
  if (!canHaveOtherOption(item)) {
    return item;
  }
  return editAnswer(item, () =>
    mapOptions(item, (options) => {
      const namedOptions = options.filter((option) => !option.isOther);
      const keepsOther = hasOther || namedOptions.length === 0;
      return keepsOther ? [...namedOptions, { isOther: true }] : namedOptions;
    }),
  );
}

/** Whether a choice question shuffles its options, or a grid its rows. */
export function isShuffled({ questionItem, questionGroupItem }: Item): boolean {
  return Boolean(
    questionItem?.question.choiceQuestion?.shuffle ?? questionGroupItem?.grid?.shuffleQuestions,
  );
}

export function setShuffle(item: Item, shuffle: boolean): Item {
  return editAnswer(item, ({ questionGroupItem }) => {
    if (!questionGroupItem?.grid) {
      return mapChoices(item, (choices) => ({ ...choices, shuffle }));
    }
    const grid = { ...questionGroupItem.grid, shuffleQuestions: shuffle };
    return { ...item, questionGroupItem: { ...questionGroupItem, grid } };
  });
}

export function updateScale(item: Item, changes: Partial<ScaleQuestion>): Item {
  const { low = SCALE_LOW_RANGE.min, high = SCALE_HIGH_RANGE.min } = changes;
  const isValid =
    isIntegerInRange(low, SCALE_LOW_RANGE) && isIntegerInRange(high, SCALE_HIGH_RANGE);
  return isValid ? updateKindFields(item, 'scaleQuestion', changes) : item;
}

export function updateRating(item: Item, changes: Partial<RatingQuestion>): Item {
  const isValid = isIntegerInRange(changes.ratingScaleLevel ?? RATING_RANGE.min, RATING_RANGE);
  return isValid ? updateKindFields(item, 'ratingQuestion', changes) : item;
}

export function updateDate(item: Item, changes: Question['dateQuestion']): Item {
  return updateKindFields(item, 'dateQuestion', changes);
}

export function updateTime(item: Item, changes: Question['timeQuestion']): Item {
  return updateKindFields(item, 'timeQuestion', changes);
}

export function updateImage(item: Item, changes: Pick<FormImage, 'altText' | 'sourceUri'>): Item {
  const { imageItem } = item;
  return imageItem
    ? { ...item, imageItem: { ...imageItem, image: { ...imageItem.image, ...changes } } }
    : item;
}

/** A question of another kind is left as it is. */
function updateKindFields<
  Kind extends 'scaleQuestion' | 'ratingQuestion' | 'dateQuestion' | 'timeQuestion',
>(item: Item, kind: Kind, changes: Partial<Question[Kind]>): Item {
  return item.questionItem?.question[kind]
    ? editQuestions(item, (question) => ({
        ...question,
        [kind]: { ...question[kind], ...changes },
      }))
    : item;
}
