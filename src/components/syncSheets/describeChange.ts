import type { FormChange } from '../../domain/changes/listFormChanges';
import { getItemType } from '../../domain/forms/itemTypes';
import { isItemRequired, isQuestionItem } from '../../domain/forms/questions';
import type { Form, Item } from '../../domain/forms/types';
import { getEditableSettings, getItemIndex } from '../../domain/ops/formContent';
import { i18n } from '../../i18n';
import { getShortItemTitle } from '../formItems/getItemTitle';
import type { IconName } from '../Icon';
import { formatFieldValue, formatFlag } from './formatFieldValue';

export interface EditDescription {
  icon: IconName;
  title: string;
  detail: string;
}

export const STRUCTURE_ICONS = {
  added: 'add',
  deleted: 'trash-outline',
  moved: 'swap-vertical',
} as const;

/** `form` is the version that contains the change. */
export function describeChange(change: FormChange, form: Form): EditDescription {
  const detail = formatChangeValue(change, form);
  if (change.type === 'formField') {
    return { icon: 'settings-outline', title: i18n.t(`sync.change.form.${change.field}`), detail };
  }

  const itemTitle = getShortItemTitle(change.item);
  if (change.type !== 'itemField') {
    const title = i18n.t(`sync.change.${change.type}`, { itemTitle });
    return { icon: STRUCTURE_ICONS[change.type], title, detail: '' };
  }
  switch (change.field) {
    case 'required': {
      const key = isItemRequired(change.item) ? 'madeRequired' : 'madeOptional';
      return { icon: 'medical', title: i18n.t(`sync.change.${key}`, { itemTitle }), detail: '' };
    }
    case 'title': {
      const itemName = getItemName(change.item, form);
      return { icon: 'pencil', title: i18n.t('sync.change.renamed', { itemName }), detail };
    }
    default: {
      const fieldName = i18n.t(`sync.itemField.${change.field}`).toLowerCase();
      return {
        icon: 'pencil',
        title: i18n.t('sync.change.field', { fieldName, itemTitle }),
        detail,
      };
    }
  }
}

/** The result of the change, such as the new title. */
export function formatChangeValue(change: FormChange, form: Form): string {
  switch (change.type) {
    case 'itemField':
      return formatFieldValue(change.item, change.field, form);
    case 'formField':
      if (change.field === 'emailCollectionType') {
        return i18n.t(`sync.value.${getEditableSettings(form).emailCollectionType}`);
      }
      return typeof change.value === 'boolean' ? formatFlag(change.value) : change.value;
    case 'added':
    case 'moved':
      return i18n.t('sync.value.position', {
        position: getItemIndex(form, change.item.itemId) + 1,
      });
    case 'deleted':
      return i18n.t('sync.value.deleted');
  }
}

/** "Question 2 · Title". */
export function getChangeSubject(change: FormChange, form: Form): string {
  if (change.type === 'formField') {
    return i18n.t(`sync.formField.${change.field}`);
  }
  const field = change.type === 'itemField' ? change.field : 'position';
  return `${getItemName(change.item, form)} · ${i18n.t(`sync.itemField.${field}`)}`;
}

/** "Question 2", or the type of an item that is not a question. */
function getItemName(item: Item, form: Form): string {
  const index = form.items.filter(isQuestionItem).findIndex(({ itemId }) => itemId === item.itemId);
  return index === -1
    ? i18n.t(`common.itemType.${getItemType(item)}`)
    : i18n.t('sync.questionNumber', { number: index + 1 });
}
