export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Deletes, at any depth, the fields that proto3 JSON omits: false, 0, '' and empty lists. */
export function deleteDefaultFields(value: unknown): void {
  if (Array.isArray(value)) {
    value.forEach(deleteDefaultFields);
  } else if (isJsonObject(value)) {
    for (const [field, fieldValue] of Object.entries(value)) {
      if (!fieldValue || (Array.isArray(fieldValue) && fieldValue.length === 0)) {
        Reflect.deleteProperty(value, field);
      } else {
        deleteDefaultFields(fieldValue);
      }
    }
  }
}
