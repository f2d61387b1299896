import { cloneDeep, union } from 'es-toolkit';
import set from 'es-toolkit/compat/set';
import unset from 'es-toolkit/compat/unset';

export interface FieldChange {
  /** Dot-separated, as in an update mask. */
  path: string;
  oldValue: unknown;
  newValue: unknown;
}

/** Fields whose presence has a meaning even when they are empty, such as `textQuestion: {}`. */
const PRESENCE_FIELD_PATTERN = /(Question|Item|^image)$/;

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Deep equality that ignores the defaults that Google omits and the short-lived `contentUri`. */
export function isSameValue(left: unknown, right: unknown, fieldName = ''): boolean {
  if (left === right || fieldName === 'contentUri') {
    return true;
  }
  if (Array.isArray(left) && Array.isArray(right)) {
    return (
      left.length === right.length &&
      left.every((element, index) => isSameValue(element, right[index]))
    );
  }
  if (isRecord(left) && isRecord(right)) {
    return listFieldNames(left, right).every((name) => isSameValue(left[name], right[name], name));
  }
  return isDefaultValue(left, fieldName) && isDefaultValue(right, fieldName);
}

/** Lists the narrowest changed fields. A list is one field, because Google replaces it whole. */
export function diffFields(
  oldValue: unknown,
  newValue: unknown,
  pathSegments: readonly string[] = [],
): FieldChange[] {
  if (isRecord(oldValue) && isRecord(newValue)) {
    return listFieldNames(oldValue, newValue).flatMap((name) =>
      diffFields(oldValue[name], newValue[name], [...pathSegments, name]),
    );
  }
  const fieldName = pathSegments[pathSegments.length - 1];
  // `sourceUri` is input only: it disappears when the upload completes, which is not an edit.
  const isCompletedUpload = fieldName === 'sourceUri' && newValue === undefined;
  if (isCompletedUpload || isSameValue(oldValue, newValue, fieldName)) {
    return [];
  }
  return [{ path: pathSegments.join('.'), oldValue, newValue }];
}

export function applyFieldChanges<Target extends object>(
  target: Target,
  changes: readonly FieldChange[],
): Target {
  const result = cloneDeep(target);
  for (const { path, newValue } of changes) {
    if (newValue === undefined) {
      unset(result, path);
    } else {
      set(result, path, newValue);
    }
  }
  return result;
}

function listFieldNames(left: object, right: object): string[] {
  return union(Object.keys(left), Object.keys(right));
}

function isDefaultValue(value: unknown, fieldName: string): boolean {
  if (isRecord(value)) {
    return !PRESENCE_FIELD_PATTERN.test(fieldName) && isSameValue(value, {});
  }
  return Array.isArray(value) ? value.length === 0 : !value;
}
