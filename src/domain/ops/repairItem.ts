import { mapOptions } from '../forms/itemEdits/editAnswer';
import { getOptions } from '../forms/itemEdits/labels';
import { normalizeQuestions, omitBranch } from '../forms/itemEdits/normalizeQuestions';
import { isQuizForm } from '../forms/questions';
import type { Form, Item } from '../forms/types';
import { findItem } from './formContent';
import { removeGrading } from './mapQuestions';

/** Makes an item's options, branches and grading agree with each other and with `form`. */
export function repairItem(item: Item, form: Form): Item {
  return normalizeQuestions(repairBranches(isQuizForm(form) ? item : removeGrading(item), form));
}

export function listBranchTargetIds(item: Item): string[] {
  return getOptions(item).flatMap((option) => option.goToSectionId ?? []);
}

/** Points every branch whose section is not in `form` to the next section. */
export function repairBranches(item: Item, form: Form): Item {
  return mapOptions(item, (options) =>
    options.map((option) =>
      option.goToSectionId && !findItem(form, option.goToSectionId)
        ? { ...omitBranch(option), goToAction: 'NEXT_SECTION' }
        : option,
    ),
  );
}
