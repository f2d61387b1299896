import { omit } from 'es-toolkit';
import get from 'es-toolkit/compat/get';

import { getBranchTarget } from '../forms/itemEdits/branchEdits';
import { getOptions, hasOtherOption } from '../forms/itemEdits/labels';
import type { Form, Item } from '../forms/types';
import { diffFields, isSameValue } from './fieldChanges';
import { mapQuestions } from './mapQuestions';
import { mapVersions, mergeValues, mergeVersions, type Versions } from './mergeValues';
import { repairItem } from './repairItem';

const QUESTION_KINDS = [
  'choiceQuestion',
  'textQuestion',
  'scaleQuestion',
  'ratingQuestion',
  'dateQuestion',
  'timeQuestion',
  'fileUploadQuestion',
] as const;

/** An edit to any other field never causes a repair, which would write fields it did not touch. */
const REPAIRABLE_PATH_PATTERN = /^questionItem\.question\.(grading|\w+Question)/;

/** Merges the versions of an item into one that is valid in `form`. */
export function mergeItem(versions: Versions<Item>, form: Form): Item {
  const mergedItem = mergeVersions(versions);
  const changes = diffFields(versions.remote, mergedItem);
  if (!changes.some(({ path }) => REPAIRABLE_PATH_PATTERN.test(path))) {
    return mergedItem;
  }
  const mergedKind = mergeValues(mapVersions(versions, getQuestionKind));
  const otherKinds = QUESTION_KINDS.filter((kind) => kind !== mergedKind);
  const singleKindItem = mapQuestions(mergedItem, (question) => omit(question, otherKinds));
  return repairItem(singleKindItem, form);
}

/** Whether a local change no longer applies, such as an option of what is now a text question. */
export function hasDroppedChange(versions: Versions<Item>, form: Form): boolean {
  const mergedItem = mergeVersions(versions);
  const validItem = mergeItem(versions, form);
  const hasDroppedField = diffFields(versions.remote, mergedItem).some(({ path, oldValue }) =>
    isSameValue(oldValue, get(validItem, path), path),
  );
  const hasDroppedOther =
    !hasOtherOption(versions.remote) && hasOtherOption(mergedItem) && !hasOtherOption(validItem);
  return (
    hasDroppedField || hasDroppedOther || hasDroppedEntry(mapVersions(versions, indexEntryValues))
  );
}

/** Whether this device renamed a row, or branched an option, that is gone at Google. */
function hasDroppedEntry({ bases, local, remote }: Versions<Map<unknown, unknown>>): boolean {
  return [...local].some(
    ([key, value]) =>
      !remote.has(key) && bases.every((base) => base.has(key)) && bases[0]?.get(key) !== value,
  );
}

function indexEntryValues(item: Item): Map<unknown, unknown> {
  const rows = item.questionGroupItem?.questions ?? [];
  return new Map([
    ...rows.map((row) => [row.questionId, row.rowQuestion?.title] as const),
    ...getOptions(item).map((option) => [option.value, getBranchTarget(option)] as const),
  ]);
}

function getQuestionKind(item: Item): string | undefined {
  return QUESTION_KINDS.find((kind) => item.questionItem?.question[kind]);
}
