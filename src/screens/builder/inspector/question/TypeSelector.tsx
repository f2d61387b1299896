import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemTypeIcon } from '../../../../components/ItemTypeIcon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { RADIUS, SIZE, SPACING } from '../../../../config/layout';
import { createStylesHook } from '../../../../context/ThemeContext';
import { QUESTION_TYPES } from '../../../../domain/forms/itemEdits/createItem';
import { getItemType } from '../../../../domain/forms/itemTypes';
import type { Item } from '../../../../domain/forms/types';
import { useHasLargeText } from '../../../../hooks/useHasLargeText';
import { useTypeChange } from './useTypeChange';

interface TypeSelectorProps {
  item: Item;
  /** Receives the `itemId` of the item after the change. */
  onSelected: (itemId: string) => void;
}

export function TypeSelector({ item, onSelected }: TypeSelectorProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const styles = useStyles();
  const changeType = useTypeChange(item, onSelected);
  return (
    <View role="radiogroup" aria-label={t('inspector.type.label')} style={styles.grid}>
      {QUESTION_TYPES.map((type) => {
        const isSelected = type === getItemType(item);
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => changeType(type)}
            style={[
              styles.cell,
              hasLargeText && styles.wideCell,
              isSelected && styles.selectedCell,
            ]}
          >
            <ItemTypeIcon itemType={type} />
            <Text
              variant="caption"
              weight={isSelected ? 'semiBold' : 'medium'}
              color={isSelected ? 'primary' : 'text'}
              style={styles.label}
            >
              {t(`common.itemType.${type}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
  },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    width: '50%',
    minHeight: SIZE.field,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: RADIUS.field,
  },
  wideCell: { width: '100%' },
  selectedCell: { borderColor: colors.primary },
  label: { flex: 1 },
}));
