import type { ChoiceOption, Form, Item, Question } from '../../src/domain/forms/types';
import { chainEdits, updateItem } from '../../src/domain/ops/edits';
import { createPendingOp } from '../../src/domain/ops/repairOps';
import type { FormEdit } from '../../src/domain/ops/types';
import { buildTextItem } from './formBuilders';

export const ID_A = '0000000a';
export const ID_B = '0000000b';
export const ID_C = '0000000c';
export const ID_D = '0000000d';
export const ID_E = '0000000e';

/** The text item titled `A` has the id `ID_A`, and so on. */
export function buildLetterItem(title: string) {
  return buildTextItem({ itemId: `0000000${title.toLowerCase()}`, title });
}

export function buildLetterItems(titles: string) {
  return [...titles].map(buildLetterItem);
}

export function setTitle(itemId: string, title: string) {
  return updateItem(itemId, (item) => ({ ...item, title }));
}

export function patchQuestion(itemId: string, fields: Partial<Question>) {
  return updateItem(itemId, (item) => ({
    ...item,
    questionItem: { ...item.questionItem, question: { ...item.questionItem!.question, ...fields } },
  }));
}

export function setOptions(itemId: string, values: (string | ChoiceOption)[]) {
  const options = values.map((value) => (typeof value === 'string' ? { value } : value));
  return patchQuestion(itemId, { choiceQuestion: { type: 'RADIO', options } });
}

export function setAnswerKey(value: string) {
  return patchQuestion(ID_B, {
    grading: { pointValue: 1, correctAnswers: { answers: [{ value }] } },
  });
}

export function listTitles(form: Form) {
  return form.items.map((item) => item.title);
}

export function listOptions(item: Item | undefined) {
  return item?.questionItem?.question.choiceQuestion?.options ?? [];
}

export function buildPendingOps(form: Form, ...edits: FormEdit[]) {
  return chainEdits(...edits)(form).map((op) => createPendingOp(op, 0));
}

export function buildOpQueue(baseForm: Form, edit: FormEdit) {
  return { baseForm, pendingOps: buildPendingOps(baseForm, edit), unconfirmedBatches: [] };
}
