import assert from 'node:assert/strict';

import { type Facts, KEYED_LISTS } from './formFacts';

export interface Reapply {
  base: Facts;
  /** `base` plus this editor's unacknowledged commit, if any. Only the oracle knows it. */
  ancestor: Facts;
  local: Facts;
  remote: Facts;
  result: Facts;
  /** Paths that an unanswered batch may have written: the editor cannot tell whose value it sees. */
  ambiguousPaths: Set<string>;
  droppedOpCount: number;
}

/** Google's rules tie these to other fields, so a merge of two edits to an item may rewrite them. */
const REPAIRABLE_PATH_PATTERN = /goTo|\/grading\/|\/options\/(other|order)/;
/** Edits to a whole list, which still take effect if one of its entries is gone. */
export const LIST_WIDE_FACT_PATTERN = /\/questions\/\w+\/required=|=NEXT_SECTION$/;
const QUIZ_PATH = '/settings/quizSettings/isQuiz';

/** Checks that each local edit is in the result or was reported dropped, and no remote one is lost. */
export function checkReapply(reapply: Reapply) {
  const { base, ancestor, local, remote, result, droppedOpCount } = reapply;
  for (const path of new Set([...local.keys(), ...remote.keys(), ...result.keys()])) {
    if (local.get(path) === result.get(path) && remote.get(path) === result.get(path)) {
      continue;
    }
    if (!hasContainer(path, result)) {
      const isLocalEdit = [undefined, base.get(path), ancestor.get(path)].every(
        (value) => value !== local.get(path),
      );
      assert(
        !isLocalEdit ||
          LIST_WIDE_FACT_PATTERN.test(`${path}=${local.get(path)}`) ||
          droppedOpCount > 0 ||
          reapply.ambiguousPaths.has(path),
        `the edit of ${path} was dropped without a report`,
      );
    } else if (isVerifiable(path, reapply)) {
      const expectedValues = listExpectedValues(path, reapply);
      assert(
        expectedValues.includes(result.get(path)),
        `${path} is ${result.get(path)} after Reapply; expected one of [${expectedValues}]`,
      );
    }
  }
}

function listExpectedValues(path: string, reapply: Reapply) {
  const [base, ancestor, local, remote] = [
    reapply.base,
    reapply.ancestor,
    reapply.local,
    reapply.remote,
  ].map((facts) => facts.get(path));
  if (!hasContainer(path, reapply.local)) {
    return [remote];
  }
  if (remote === ancestor || !hasContainer(path, reapply.remote)) {
    return [local];
  }
  if (reapply.ambiguousPaths.has(path) || isListEmptiedByMerge(path, reapply)) {
    return [local, remote];
  }
  return [local === base ? remote : local];
}

function isVerifiable(path: string, reapply: Reapply) {
  const { base, ancestor, local, remote, ambiguousPaths } = reapply;
  if (path.includes('/grading/') && [base, local, remote].some((facts) => !facts.get(QUIZ_PATH))) {
    return false;
  }
  const isEditedByBoth = (testedPath: string) =>
    remote.get(testedPath) !== ancestor.get(testedPath) &&
    (local.get(testedPath) !== base.get(testedPath) || ambiguousPaths.has(testedPath));
  if (path.endsWith('/order') && isEditedByBoth(path)) {
    return false;
  }
  // Either side may have deleted a branch's section.
  if (path.includes('goTo') && local.get('/items/order') !== remote.get('/items/order')) {
    return false;
  }
  return !(REPAIRABLE_PATH_PATTERN.test(path) && isItemEditedByBoth(path, reapply));
}

function isItemEditedByBoth(
  path: string,
  { base, ancestor, local, remote, ambiguousPaths }: Reapply,
) {
  const isInItem = (testedPath: string) => getItemPath(testedPath) === getItemPath(path);
  const hasDifference = (left: Facts, right: Facts) =>
    [...left.keys(), ...right.keys()].some(
      (key) => left.get(key) !== right.get(key) && isInItem(key),
    );
  return (
    hasDifference(ancestor, remote) &&
    (hasDifference(base, local) || [...ambiguousPaths].some(isInItem))
  );
}

/** If no labelled entry is in both lists, the merge may leave none, and keeps the local ones. */
function isListEmptiedByMerge(path: string, { local, remote }: Reapply) {
  const listPath = /^.*\/(options|questions)\//.exec(path)?.[0];
  const listKeys = (facts: Facts) =>
    String(facts.get(`${listPath}order`))
      .split(',')
      .filter((key) => key !== 'other');
  return listPath !== undefined && !listKeys(local).some((key) => listKeys(remote).includes(key));
}

/** Whether `facts` has each item, question kind, option and row that `path` is inside. */
function hasContainer(path: string, facts: Facts) {
  const segments = path
    .replace(/\/exists$/, '')
    .split('/')
    .slice(0, -1);
  return segments.every((segment, index) => {
    const getParentPath = () => segments.slice(0, index).join('/');
    if (segment.endsWith('Question')) {
      return facts.get(`${getParentPath()}/kind`) === segment;
    }
    const isListEntry = KEYED_LISTS.includes(segments[index - 1] ?? '');
    return !isListEntry || facts.has(`${getParentPath()}/${segment}/exists`);
  });
}

function getItemPath(path: string) {
  return /^\/items\/\w+\//.exec(path)?.[0];
}
