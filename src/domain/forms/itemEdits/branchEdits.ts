import { dropWhile, takeWhile } from 'es-toolkit';

import type { ChoiceOption, Form, Item } from '../types';
import { canBranch } from './capabilities';
import { editAnswer, mapOptions } from './editAnswer';
import { getOptions } from './labels';
import { hasBranch, omitBranch } from './normalizeQuestions';

const BRANCH_ACTIONS = ['NEXT_SECTION', 'RESTART_FORM', 'SUBMIT_FORM'] as const;

/** One of `BRANCH_ACTIONS`, or the `itemId` of a section. */
export type BranchTarget = string;

export function getBranchTarget(option: ChoiceOption): BranchTarget {
  return option.goToSectionId ?? option.goToAction ?? 'NEXT_SECTION';
}

export function hasCustomBranch(option: ChoiceOption): boolean {
  return getBranchTarget(option) !== 'NEXT_SECTION';
}

/** Of the branching questions in one section, Google follows the last. */
export function hasLaterBranchingItem(form: Form, itemId: string): boolean {
  const laterItems = dropWhile(form.items, (item) => item.itemId !== itemId).slice(1);
  const laterSectionItems = takeWhile(laterItems, (item) => !item.pageBreakItem);
  return laterSectionItems.flatMap(getOptions).some(hasBranch);
}

/** `optionIndex` counts "Other". Resetting the last custom branch turns branching off. */
export function setBranch(item: Item, optionIndex: number, target: BranchTarget): Item {
  if (!canBranch(item)) {
    return item;
  }
  const goToAction = BRANCH_ACTIONS.find((action) => action === target);
  const branch = goToAction ? { goToAction } : { goToSectionId: target };
  return editAnswer(item, () =>
    mapOptions(item, (oldOptions) => {
      const options = oldOptions.map((option, index) =>
        index === optionIndex ? { ...omitBranch(option), ...branch } : option,
      );
      return options.some(hasCustomBranch) ? options : options.map(omitBranch);
    }),
  );
}
