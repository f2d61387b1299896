import { diffArrays } from 'diff';
import { intersection } from 'es-toolkit';

import type { Form, Item } from '../forms/types';
import { getEditableInfo, getEditableSettings, listItemIds } from '../ops/formContent';
import type { EditableInfo, EditableSettings } from '../ops/types';
import { type ItemField, listChangedFields } from './itemFields';

type FormFields = EditableInfo & EditableSettings;

export type FormField = keyof FormFields;

/** `item` and `value` are as they are after the change; a deleted item is as it was before. */
export type FormChange =
  | { type: 'added' | 'deleted' | 'moved'; item: Item }
  | { type: 'itemField'; item: Item; field: ItemField }
  | { type: 'formField'; field: FormField; value: string | boolean };

const FORM_FIELDS: readonly FormField[] = ['title', 'description', 'isQuiz', 'emailCollectionType'];

/** The net differences between two versions of a form, in the units that a user would name. */
export function listFormChanges(oldForm: Form, newForm: Form): FormChange[] {
  const oldItems = new Map(oldForm.items.map((item) => [item.itemId, item]));
  const newItemIds = new Set(listItemIds(newForm));
  const movedItemIds = new Set(listMovedItemIds(oldForm, newForm));

  const changes = listFormFieldChanges(getFormFields(oldForm), getFormFields(newForm));
  for (const item of newForm.items) {
    const oldItem = oldItems.get(item.itemId);
    if (oldItem) {
      changes.push(...listItemFieldChanges(oldItem, item));
    } else {
      changes.push({ type: 'added', item });
    }
    if (movedItemIds.has(item.itemId)) {
      changes.push({ type: 'moved', item });
    }
  }
  for (const item of oldForm.items) {
    if (!newItemIds.has(item.itemId)) {
      changes.push({ type: 'deleted', item });
    }
  }
  return changes;
}

export function listChangedFormFields(
  oldFields: Partial<FormFields>,
  newFields: Partial<FormFields>,
): FormField[] {
  return FORM_FIELDS.filter((field) => oldFields[field] !== newFields[field]);
}

function listFormFieldChanges(oldFields: FormFields, newFields: FormFields): FormChange[] {
  return listChangedFormFields(oldFields, newFields).map((field) => ({
    type: 'formField',
    field,
    value: newFields[field],
  }));
}

function listItemFieldChanges(oldItem: Item, item: Item): FormChange[] {
  return listChangedFields(oldItem, item).map((field) => ({ type: 'itemField', item, field }));
}

export function getFormFields(form: Form): FormFields {
  return { ...getEditableInfo(form), ...getEditableSettings(form) };
}

/** The fewest items whose moves explain the new order. */
function listMovedItemIds(oldForm: Form, newForm: Form): string[] {
  const oldIds = listItemIds(oldForm);
  const newIds = listItemIds(newForm);
  return diffArrays(intersection(oldIds, newIds), intersection(newIds, oldIds)).flatMap((part) =>
    part.added ? part.value : [],
  );
}
