import type { FormEdit } from '../../../../src/domain/ops/types';
import { applyEdit } from '../../../support/applyEdit';
import { buildForm, buildSectionItem, buildTextItem } from '../../../support/formBuilders';

/** `outline` lists item ids. An upper-case id is a page break, and any other a question. */
export function buildFormFromOutline(outline: string) {
  const items = outline
    .split(' ')
    .map((itemId) => (/[A-Z]/.test(itemId) ? buildSectionItem : buildTextItem)({ itemId }));
  return buildForm({ items });
}

export function applyToOutline(outline: string, edit: FormEdit) {
  const { items } = applyEdit(buildFormFromOutline(outline), edit);
  return items.map((item) => item.itemId).join(' ');
}
