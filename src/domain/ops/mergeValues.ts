import { intersection, isEqual, union } from 'es-toolkit';

import { applyFieldChanges, diffFields, isRecord, isSameValue } from './fieldChanges';

/** Any other list, such as an answer key, is one value: a union of two would be neither's. */
const MERGED_LIST_NAMES = ['options', 'questions'];

export interface Versions<Value> {
  /** The base version, then each version that this device sent and that Google may have applied. */
  bases: readonly Value[];
  local: Value;
  remote: Value;
}

export function mapVersions<Value, Result>(
  { bases, local, remote }: Versions<Value>,
  mapValue: (value: Value) => Result,
): Versions<Result> {
  return { bases: bases.map(mapValue), local: mapValue(local), remote: mapValue(remote) };
}

/** Three-way merge. Where both sides changed the same field, `local` wins. */
export function mergeVersions<Value extends object>(versions: Versions<Value>): Value {
  return applyFieldChanges(versions.remote, diffFields(versions.remote, mergeValues(versions)));
}

export function mergeValues(versions: Versions<unknown>, fieldName = ''): unknown {
  const { bases, local, remote } = versions;
  if (bases.some((base) => isSameValue(base, remote, fieldName))) {
    return local;
  }
  if (Array.isArray(local) && Array.isArray(remote) && MERGED_LIST_NAMES.includes(fieldName)) {
    const elements = mergeLists(mapVersions(versions, indexElements));
    // Each side may have deleted the other's last option or row, and Google requires one.
    return elements.some(hasLabel) ? elements : [...local.filter(hasLabel), ...elements];
  }
  // An option's two branch fields exclude each other, so a branching option is one value.
  if (isRecord(local) && isRecord(remote) && !local.goToAction && !local.goToSectionId) {
    return mergeRecords(mapVersions(versions, (value) => (isRecord(value) ? value : {})));
  }
  return isSameValue(bases[0], local, fieldName) ? remote : local;
}

/** Whether this device changed the relative order of the keys that it kept. */
export function isReorderedLocally({ bases, local }: Versions<readonly unknown[]>): boolean {
  return bases.some((base) => !isEqual(intersection(base, local), intersection(local, base)));
}

function mergeRecords(records: Versions<Record<string, unknown>>): object {
  const names = union(Object.keys(records.local), Object.keys(records.remote));
  const entries = names.map((name) => {
    const values = mapVersions(records, (record) => record[name]);
    return [name, mergeValues(values, name)];
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

function mergeLists(lists: Versions<Map<unknown, unknown>>): unknown[] {
  const keys = mapVersions(lists, (list) => [...list.keys()]);
  // With the deleted keys put back, a renamed option follows its old label and takes its position.
  const localOrder = insertMissingKeys(keys.local, keys.bases[0] ?? []);
  const orderedKeys = isReorderedLocally(keys)
    ? insertMissingKeys(keys.local, keys.remote)
    : insertMissingKeys(keys.remote, localOrder);
  return orderedKeys
    .filter((key) => isKept(mapVersions(lists, (list) => list.has(key))))
    .map((key) => mergeValues(mapVersions(lists, (list) => list.get(key))));
}

/** An element on one side only was either added there or deleted on the other side. */
function isKept({ bases, local, remote }: Versions<boolean>): boolean {
  return bases.includes(remote) ? local : remote;
}

function hasLabel(element: unknown): boolean {
  return isRecord(element) && !element.isOther;
}

/** A grid row is keyed by `questionId` and an option by `value`, which "Other" does not have. */
function indexElements(list: unknown): Map<unknown, unknown> {
  const elements = Array.isArray(list) ? list.filter(isRecord) : [];
  return new Map(elements.map((element) => [element.questionId ?? element.value, element]));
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
