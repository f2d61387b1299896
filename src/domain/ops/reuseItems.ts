import { isEqual } from 'es-toolkit';

import type { Form } from '../forms/types';

/** Returns `form` with the objects of `previousForm` wherever they are equal, to skip re-renders. */
export function reuseItems(previousForm: Form, form: Form): Form {
  const previousItems = new Map(previousForm.items.map((item) => [item.itemId, item]));
  const items = form.items.map((item) => reuseValue(previousItems.get(item.itemId) ?? item, item));
  return reuseValue(previousForm, {
    ...form,
    info: reuseValue(previousForm.info, form.info),
    items: reuseValue(previousForm.items, items),
  });
}

function reuseValue<Value>(previousValue: Value, value: Value): Value {
  return isEqual(previousValue, value) ? previousValue : value;
}
