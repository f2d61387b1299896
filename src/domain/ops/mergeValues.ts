import { isEqual, union } from 'es-toolkit';

import { isRecord, isSameValue } from './fieldChanges';

/** Any other list, such as an answer key, is one value: a union of two would be neither's. */
const MERGED_LIST_PATTERN = /(^|\.)(options|questions)$/;

interface Versions<Value> {
  base: Value;
  local: Value;
  remote: Value;
}

/** Three-way merge of the field at `path`. Where both sides changed one value, `local` wins. */
export function mergeValues({ base, local, remote }: Versions<unknown>, path = ''): unknown {
  if (isSameValue(base, local, path)) {
    return remote;
  }
  if (isSameValue(base, remote, path)) {
    return local;
  }
  if (Array.isArray(local) && Array.isArray(remote) && MERGED_LIST_PATTERN.test(path)) {
    return mergeLists({ base: Array.isArray(base) ? base : [], local, remote });
  }
  if (isRecord(local) && isRecord(remote)) {
    return mergeRecords({ base: isRecord(base) ? base : {}, local, remote });
  }
  return local;
}

function mergeRecords({ base, local, remote }: Versions<Record<string, unknown>>): object {
  return Object.fromEntries(
    union(Object.keys(local), Object.keys(remote))
      .map((name) => [
        name,
        mergeValues({ base: base[name], local: local[name], remote: remote[name] }, name),
      ])
      .filter(([, value]) => value !== undefined),
  );
}

/** An element that one side deleted survives only if this device changed it. */
function mergeLists(lists: Versions<unknown[]>): unknown[] {
  const base = indexElements(lists.base);
  const local = indexElements(lists.local);
  const remote = indexElements(lists.remote);
  return mergeOrder({
    base: [...base.keys()],
    local: [...local.keys()],
    remote: [...remote.keys()],
  })
    .map((key) =>
      mergeValues({ base: base.get(key), local: local.get(key), remote: remote.get(key) }),
    )
    .filter((element) => element !== undefined);
}

/** A grid row is keyed by `questionId` and an option by `value`, which "Other" does not have. */
function indexElements(elements: unknown[]): Map<unknown, unknown> {
  return new Map(
    elements.filter(isRecord).map((element) => [element.questionId ?? element.value, element]),
  );
}

/** Keeps the remote order unless this device reordered the list. */
function mergeOrder({ base, local, remote }: Versions<unknown[]>): unknown[] {
  const isReordered = !isEqual(
    base.filter((key) => local.includes(key)),
    local.filter((key) => base.includes(key)),
  );
  return isReordered ? insertMissingKeys(local, remote) : insertMissingKeys(remote, local);
}

/** Inserts each key that `keys` lacks after its predecessor in `otherKeys`. */
function insertMissingKeys(keys: unknown[], otherKeys: unknown[]): unknown[] {
  const mergedKeys = [...keys];
  let insertionIndex = 0;
  for (const key of otherKeys) {
    if (!mergedKeys.includes(key)) {
      mergedKeys.splice(insertionIndex, 0, key);
    }
    insertionIndex = mergedKeys.indexOf(key) + 1;
  }
  return mergedKeys;
}
