import type { Form, FormSettings, Item } from '../forms/types';
import { applyFieldChanges, diffFields } from './fieldChanges';
import { getItemIndex } from './formContent';
import { removeGrading } from './mapQuestions';
import type { EditableSettings, Op } from './types';

/** Items that no op changes keep their object identity. */
export function applyOps(form: Form, ops: readonly Op[]): Form {
  return ops.reduce(applyOp, form);
}

export function applyOp(form: Form, op: Op): Form {
  switch (op.type) {
    case 'createItem':
      return insertItems(form, [op.item], op.precedingItemId);
    case 'updateItem': {
      const changes = diffFields(op.oldItem, op.newItem);
      const items = form.items.map((item) =>
        item.itemId === op.itemId ? applyFieldChanges(item, changes) : item,
      );
      return { ...form, items };
    }
    case 'moveItem': {
      const movedItems = form.items.filter((item) => item.itemId === op.itemId);
      return insertItems(removeItem(form, op.itemId), movedItems, op.precedingItemId);
    }
    case 'deleteItem':
      return removeItem(form, op.itemId);
    case 'updateFormInfo':
      return { ...form, info: applyFieldChanges(form.info, diffFields(op.oldInfo, op.newInfo)) };
    case 'updateSettings': {
      const settings = { ...form.settings, ...toFormSettings(op.newSettings) };
      const isQuizTurnedOff = op.oldSettings.isQuiz && !op.newSettings.isQuiz;
      return {
        ...form,
        settings,
        items: isQuizTurnedOff ? form.items.map(removeGrading) : form.items,
      };
    }
  }
}

export function toFormSettings({ isQuiz, emailCollectionType }: EditableSettings): FormSettings {
  return { quizSettings: { isQuiz }, emailCollectionType };
}

function insertItems(form: Form, items: readonly Item[], precedingItemId: string | null): Form {
  const index = precedingItemId === null ? 0 : getItemIndex(form, precedingItemId) + 1;
  return { ...form, items: [...form.items.slice(0, index), ...items, ...form.items.slice(index)] };
}

function removeItem(form: Form, itemId: string): Form {
  return { ...form, items: form.items.filter((item) => item.itemId !== itemId) };
}
