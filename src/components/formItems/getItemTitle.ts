import { getItemType } from '../../domain/forms/itemTypes';
import { isQuestionItem } from '../../domain/forms/questions';
import type { Section } from '../../domain/forms/sections';
import type { Item } from '../../domain/forms/types';
import { i18n } from '../../i18n';

const SHORT_TITLE_LENGTH = 60;

/** The item's title, or a name for an untitled item of its kind. */
export function getItemTitle(item: Item): string {
  if (item.title) {
    return item.title;
  }
  if (isQuestionItem(item)) {
    return i18n.t('common.untitledQuestion');
  }
  return item.pageBreakItem
    ? i18n.t('common.untitledSection')
    : i18n.t(`common.itemType.${getItemType(item)}`);
}

/** For quoting the title in a sentence. */
export function getShortItemTitle(item: Item): string {
  const title = getItemTitle(item);
  const prefix = Array.from(title).slice(0, SHORT_TITLE_LENGTH).join('');
  return prefix === title ? title : `${prefix.trimEnd()}…`;
}

export function getSectionTitle(section: Section): string {
  return section.title || i18n.t('common.untitledSection');
}
