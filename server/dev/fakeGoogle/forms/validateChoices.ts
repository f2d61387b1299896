import { assertArgument } from '../googleApiError';
import type { ChoiceQuestion, Item, Option } from './formSchemas';

function hasBranch(option: Option): boolean {
  return Boolean(option.goToAction ?? option.goToSectionId);
}

function validateOption(option: Option, type: ChoiceQuestion['type']): void {
  if (!option.isOther) {
    assertArgument(option.value?.trim(), 'option.value was not provided');
    return;
  }
  assertArgument(
    !option.value && !option.image,
    'Cannot set option.value or option.image when option.isOther is true',
  );
  assertArgument(type !== 'DROP_DOWN', 'option.isOther is not supported for DROP_DOWN');
}

function validateOptions({ type, options = [] }: ChoiceQuestion): void {
  assertArgument(type, 'ChoiceQuestion.type is required');
  assertArgument(options.length > 0, 'ChoiceQuestion.options is required');
  for (const option of options) {
    validateOption(option, type);
  }
  assertArgument(
    new Set(options.map((option) => option.value)).size === options.length,
    'Invalid Options, Duplicate option values are not allowed',
  );
}

function validateBranch({ goToAction, goToSectionId }: Option, items: Item[]): void {
  if (goToSectionId === undefined) {
    return;
  }
  assertArgument(
    !goToAction,
    'Invalid Options, Only one of goToAction and goToSectionId can be set',
  );
  assertArgument(
    items.some((item) => item.itemId === goToSectionId && item.pageBreakItem),
    `Invalid Options, goToSectionId ${goToSectionId} is not a section of this form`,
  );
}

export function validateChoiceQuestion(choiceQuestion: ChoiceQuestion, items: Item[]): void {
  validateOptions(choiceQuestion);
  const { type, options = [] } = choiceQuestion;
  if (!options.some(hasBranch)) {
    return;
  }
  assertArgument(type !== 'CHECKBOX', 'Invalid Options, CHECKBOX options cannot be go to enabled');
  assertArgument(
    options.every(hasBranch),
    'Invalid Options, Either all or no options should be go to enabled',
  );
  for (const option of options) {
    validateBranch(option, items);
  }
}

export function validateGridColumns(columns: ChoiceQuestion): void {
  validateOptions(columns);
  assertArgument(columns.type !== 'DROP_DOWN', 'Grid.columns.type must be RADIO or CHECKBOX');
  assertArgument(
    !columns.options?.some((option) => option.isOther === true || hasBranch(option)),
    'Grid.columns does not support option.isOther, goToAction or goToSectionId',
  );
}
