import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';

import { getItemTitle } from '../../../components/formItems/getItemTitle';
import { canSetRequired } from '../../../domain/forms/itemEdits/capabilities';
import { getItemType } from '../../../domain/forms/itemTypes';
import { getItemPoints, isItemRequired } from '../../../domain/forms/questions';
import type { Item } from '../../../domain/forms/types';
import { getItemIndex } from '../../../domain/ops/formContent';
import { useFormState } from '../../../hooks/forms/useFormState';
import { useFormStore } from '../actions/useFormStore';
import { useMoveActions } from '../actions/useMoveActions';

/** A card's label, and the screen reader actions that replace its drag and swipe. */
export function useCardAccessibility(item: Item, toggleRequired: () => void): AccessibilityProps {
  const { itemId } = item;
  const { t } = useTranslation();
  const formStore = useFormStore();
  const { moveItemToIndex } = useMoveActions();
  const isFirst = useFormState((state) => state.form.items[0]?.itemId === itemId);
  const isLast = useFormState((state) => state.form.items.at(-1)?.itemId === itemId);
  const isRequired = isItemRequired(item);
  const points = getItemPoints(item);

  function moveItemBy(offset: number): void {
    moveItemToIndex(itemId, getItemIndex(formStore.getState().form, itemId) + offset);
  }

  const actions = compact([
    !isFirst && { name: 'moveUp', label: t('builder.move.up'), onSelect: () => moveItemBy(-1) },
    !isLast && { name: 'moveDown', label: t('builder.move.down'), onSelect: () => moveItemBy(1) },
    canSetRequired(item) && {
      name: 'toggleRequired',
      label: isRequired ? t('builder.card.makeOptional') : t('builder.card.makeRequired'),
      onSelect: toggleRequired,
    },
  ]);

  return {
    'aria-label': compact([
      getItemTitle(item),
      t(`common.itemType.${getItemType(item)}`),
      points > 0 && t('common.points', { count: points }),
      isRequired && t('common.required'),
    ]).join(', '),
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.onSelect(),
  };
}
