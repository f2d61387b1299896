import { omit, pick, pickBy } from 'es-toolkit';

import type { BatchRequest, Form, Item } from '../forms/types';
import { applyOp, toFormSettings } from './applyOps';
import { diffFields } from './fieldChanges';
import { getItemIndex } from './formContent';
import type { Op } from './types';

/** One request per op. The indexes of each request account for the requests before it. */
export function buildBatchRequests(baseForm: Form, ops: readonly Op[]): BatchRequest[] {
  let form = baseForm;
  return ops.map((op) => {
    const formBefore = form;
    form = applyOp(form, op);
    return buildRequest(op, formBefore, form);
  });
}

function buildRequest(op: Op, formBefore: Form, formAfter: Form): BatchRequest {
  switch (op.type) {
    case 'createItem': {
      const location = getLocation(formAfter, op.itemId);
      return { createItem: { item: omitImageUris(op.item), location } };
    }
    case 'updateItem': {
      const paths = listChangedPaths(op.oldItem, op.newItem);
      const item = omitImageUris(buildMaskedItem(op.newItem, paths));
      const location = getLocation(formBefore, op.itemId);
      return { updateItem: { item, location, updateMask: paths.join(',') } };
    }
    case 'moveItem': {
      const originalLocation = getLocation(formBefore, op.itemId);
      return { moveItem: { originalLocation, newLocation: getLocation(formAfter, op.itemId) } };
    }
    case 'deleteItem':
      return { deleteItem: { location: getLocation(formBefore, op.itemId) } };
    case 'updateFormInfo': {
      const paths = listChangedPaths(op.oldInfo, op.newInfo);
      const info = pickMaskedFields(op.newInfo, '', paths);
      return { updateFormInfo: { info, updateMask: paths.join(',') } };
    }
    case 'updateSettings': {
      const settings = toFormSettings(op.newSettings);
      const paths = listChangedPaths(toFormSettings(op.oldSettings), settings);
      return { updateSettings: { settings, updateMask: paths.join(',') } };
    }
  }
}

function getLocation(form: Form, itemId: string): { index: number } {
  return { index: getItemIndex(form, itemId) };
}

function listChangedPaths(oldValue: object, newValue: object): string[] {
  return diffFields(oldValue, newValue).map(({ path }) => path);
}

/**
 * Google requires the item's kind in every update, and rejects some stored values (a line break in
 * a title, a file upload) even outside the mask. So the item holds its kind and the masked fields.
 */
function buildMaskedItem(item: Item, paths: readonly string[]): Item {
  const { questionItem, questionGroupItem, imageItem } = item;
  const maskedItem: Item = {
    ...pick(item, ['itemId', 'pageBreakItem', 'textItem', 'videoItem']),
    ...pickMaskedFields(pick(item, ['title', 'description']), '', paths),
  };
  if (questionItem) {
    const { question } = questionItem;
    const fields = pickMaskedFields(question, 'questionItem.question.', paths);
    maskedItem.questionItem = { question: { questionId: question.questionId, ...fields } };
  }
  if (questionGroupItem) {
    const fields = pickMaskedFields(questionGroupItem, 'questionGroupItem.', paths);
    maskedItem.questionGroupItem = { questions: [], ...fields };
  }
  if (imageItem) {
    maskedItem.imageItem = { image: pickMaskedFields(imageItem.image, 'imageItem.image.', paths) };
  }
  return maskedItem;
}

/** The fields of `message` that are masked or contain a masked field. */
function pickMaskedFields<Message extends object>(
  message: Message,
  pathPrefix: string,
  paths: readonly string[],
): Partial<Message> {
  return pickBy(message, (_value, name) =>
    paths.some((path) => `${path}.`.startsWith(`${pathPrefix}${String(name)}.`)),
  );
}

/** The server sets `sourceUri` for the bytes that accompany the batch. */
function omitImageUris(item: Item): Item {
  return item.imageItem
    ? { ...item, imageItem: { image: omit(item.imageItem.image, ['sourceUri', 'contentUri']) } }
    : item;
}
