import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ItemPrompt } from '../../../components/formItems/ItemPrompt';
import { ItemTypeIcon } from '../../../components/ItemTypeIcon';
import { Text } from '../../../components/Text';
import { getItemType } from '../../../domain/forms/itemTypes';
import { getItemPoints, isItemRequired } from '../../../domain/forms/questions';
import type { Item } from '../../../domain/forms/types';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { AnswerPreview } from './AnswerPreview';

const MAX_LINE_COUNT = 3;

interface CardContentProps {
  item: Item;
  hasDragHandle: boolean;
}

export const CardContent = memo(function CardContent({
  item,
  hasDragHandle,
}: CardContentProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const itemType = getItemType(item);
  const points = getItemPoints(item);
  return (
    <>
      <View
        style={[
          styles.header,
          hasDragHandle && styles.headerWithHandle,
          hasLargeText && styles.wrappingHeader,
        ]}
      >
        <ItemTypeIcon itemType={itemType} />
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={!hasLargeText && styles.typeName}
        >
          {t(`common.itemType.${itemType}`)}
        </Text>
        {points > 0 && <Chip label={t('common.points', { count: points })} />}
        {isItemRequired(item) && <Chip tone="danger" label={t('common.required')} />}
      </View>
      <ItemPrompt item={item} maxLineCount={MAX_LINE_COUNT} />
      <AnswerPreview item={item} />
    </>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  headerWithHandle: { paddingRight: 26 },
  wrappingHeader: { flexWrap: 'wrap' },
  typeName: { flex: 1 },
});
