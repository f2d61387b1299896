import { getBranchTarget, hasCustomBranch } from '../forms/itemEdits/branchEdits';
import { getCorrectAnswers } from '../forms/itemEdits/gradingEdits';
import { getLabels, getOptions, hasOtherOption } from '../forms/itemEdits/labels';
import { isShuffled } from '../forms/itemEdits/questionEdits';
import { getItemType } from '../forms/itemTypes';
import { getItemPoints, isItemRequired } from '../forms/questions';
import type { Item } from '../forms/types';
import { isSameValue } from '../ops/fieldChanges';

const NAMED_FIELDS = [
  'title',
  'description',
  'type',
  'required',
  'options',
  'rows',
  'columns',
  'range',
  'shuffle',
  'branching',
  'points',
  'answerKey',
  'feedback',
  'image',
  'altText',
] as const;

type NamedField = (typeof NAMED_FIELDS)[number];

/** A part of an item as a user would name it. `settings` stands for everything else. */
export type ItemField = NamedField | 'settings';

export function listChangedFields(oldItem: Item, newItem: Item): ItemField[] {
  if (isSameValue(oldItem, newItem)) {
    return [];
  }
  const changedFields = NAMED_FIELDS.filter((field) => !hasSameField(oldItem, newItem, field));
  return changedFields.length > 0 ? changedFields : ['settings'];
}

export function hasSameField(leftItem: Item, rightItem: Item, field: ItemField): boolean {
  return isSameValue(getFieldValue(leftItem, field), getFieldValue(rightItem, field));
}

export function listFeedbackTexts(item: Item): string[] {
  const { whenRight, whenWrong, generalFeedback } = item.questionItem?.question.grading ?? {};
  return [whenRight, whenWrong, generalFeedback].flatMap((feedback) => feedback?.text ?? []);
}

function getFieldValue(item: Item, field: ItemField): unknown {
  const question = item.questionItem?.question;
  switch (field) {
    case 'title':
    case 'description':
      return item[field];
    case 'type':
      return getItemType(item);
    case 'required':
      return isItemRequired(item);
    case 'options':
      return { labels: getLabels(item, field), hasOther: hasOtherOption(item) };
    case 'rows':
    case 'columns':
      return getLabels(item, field);
    case 'range':
      return question?.scaleQuestion ?? question?.ratingQuestion;
    case 'shuffle':
      return isShuffled(item);
    case 'branching':
      return getOptions(item)
        .filter(hasCustomBranch)
        .map((option) => [option.value, getBranchTarget(option)]);
    case 'points':
      return getItemPoints(item);
    case 'answerKey':
      return getCorrectAnswers(item);
    case 'feedback':
      return listFeedbackTexts(item);
    case 'image':
      return item.imageItem?.image.sourceUri;
    case 'altText':
      return item.imageItem?.image.altText;
    case 'settings':
      return item;
  }
}
