import { listChangedFields } from '../../domain/changes/itemFields';
import { type FormField, listChangedFormFields } from '../../domain/changes/listFormChanges';
import { isItemRequired } from '../../domain/forms/questions';
import type { Op, UpdateItemOp } from '../../domain/ops/types';
import { i18n } from '../../i18n';
import { getShortItemTitle } from '../formItems/getItemTitle';
import { type EditDescription, STRUCTURE_ICONS } from './describeChange';

const CHANGE_TYPE_BY_OP_TYPE = {
  createItem: 'added',
  deleteItem: 'deleted',
  moveItem: 'moved',
} as const;

export function describeOp(op: Op): EditDescription {
  switch (op.type) {
    case 'createItem':
    case 'deleteItem':
    case 'moveItem': {
      const title = i18n.t(`sync.op.${op.type}`, { itemTitle: getShortItemTitle(op.item) });
      return { icon: STRUCTURE_ICONS[CHANGE_TYPE_BY_OP_TYPE[op.type]], title, detail: '' };
    }
    case 'updateItem':
      return describeItemUpdate(op);
    case 'updateFormInfo':
      return describeFormUpdate(listChangedFormFields(op.oldInfo, op.newInfo));
    case 'updateSettings':
      return describeFormUpdate(listChangedFormFields(op.oldSettings, op.newSettings));
  }
}

function describeItemUpdate({ oldItem, newItem }: UpdateItemOp): EditDescription {
  const itemTitle = getShortItemTitle(newItem);
  const fields = listChangedFields(oldItem, newItem);
  if (fields.length === 1 && fields[0] === 'required') {
    const key = isItemRequired(newItem) ? 'makeRequired' : 'makeOptional';
    return { icon: 'medical', title: i18n.t(`sync.op.${key}`, { itemTitle }), detail: '' };
  }
  return {
    icon: 'pencil',
    title: i18n.t('sync.op.updateItem', { itemTitle }),
    detail: fields.map((field) => i18n.t(`sync.itemField.${field}`)).join(', '),
  };
}

function describeFormUpdate(fields: readonly FormField[]): EditDescription {
  return {
    icon: 'settings-outline',
    title: i18n.t('sync.op.updateForm'),
    detail: fields.map((field) => i18n.t(`sync.formField.${field}`)).join(', '),
  };
}
