import { compact } from 'es-toolkit';

import { getBranchTarget, hasCustomBranch } from '../forms/itemEdits/branchEdits';
import { mapOptions } from '../forms/itemEdits/editAnswer';
import { getCorrectAnswers } from '../forms/itemEdits/gradingEdits';
import { getLabels, getOptions, hasOtherOption } from '../forms/itemEdits/labels';
import { omitBranch } from '../forms/itemEdits/normalizeQuestions';
import { isShuffled } from '../forms/itemEdits/questionEdits';
import { getItemType } from '../forms/itemTypes';
import { getItemPoints, isItemRequired } from '../forms/questions';
import type { Item } from '../forms/types';
import { isSameValue } from '../ops/fieldChanges';

const ITEM_FIELDS = [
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
  'settings',
] as const;

/** A part of an item as a user would name it. `settings` stands for everything else. */
export type ItemField = (typeof ITEM_FIELDS)[number];

export function listChangedFields(oldItem: Item, newItem: Item): ItemField[] {
  if (isSameValue(oldItem, newItem)) {
    return [];
  }
  const changedFields = ITEM_FIELDS.filter(
    (field) => !isSameValue(getFieldValue(oldItem, field), getFieldValue(newItem, field)),
  );
  // Google may add fields that this app does not know.
  const isUnknownChange =
    changedFields.length === 0 && !isSameValue(omitBranches(oldItem), omitBranches(newItem));
  return isUnknownChange ? ['settings'] : changedFields;
}

export function listFeedbackTexts(item: Item): string[] {
  const { whenRight, whenWrong, generalFeedback } = item.questionItem?.question.grading ?? {};
  return [whenRight, whenWrong, generalFeedback].flatMap((feedback) => feedback?.text ?? []);
}

/** An option with no branch and one with NEXT_SECTION differ in JSON only. */
function omitBranches(item: Item): Item {
  return mapOptions(item, (options) => options.map(omitBranch));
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
      return item.questionGroupItem?.questions.map((row) => [row.questionId, row.rowQuestion]);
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
      return getOtherSettings(item);
  }
}

function getOtherSettings(item: Item): object {
  const { questionItem, questionGroupItem, imageItem, videoItem } = item;
  const { dateQuestion, timeQuestion, fileUploadQuestion, grading } = questionItem?.question ?? {};
  const feedbacks = [grading?.whenRight, grading?.whenWrong, grading?.generalFeedback];
  const rows = questionGroupItem?.questions ?? [];
  const optionalRows = isItemRequired(item) ? rows.filter((row) => !row.required) : [];
  return {
    ...dateQuestion,
    ...timeQuestion,
    ...fileUploadQuestion,
    ...videoItem,
    ...imageItem?.image.properties,
    images: compact(
      [questionItem, questionGroupItem, ...getOptions(item)].map((part) => part?.image),
    ),
    feedbackMaterial: feedbacks.flatMap((feedback) => feedback?.material ?? []),
    optionalRowIds: optionalRows.map((row) => row.questionId),
    rowAnswerKeys: rows.flatMap((row) => row.grading?.correctAnswers ?? []),
  };
}
