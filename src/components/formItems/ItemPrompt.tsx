import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/layout';
import { getItemImage } from '../../domain/forms/getItemImage';
import { isQuestionItem } from '../../domain/forms/questions';
import type { Item } from '../../domain/forms/types';
import { normalizeLine } from '../../domain/text';
import { Text } from '../Text';
import { getItemTitle } from './getItemTitle';
import { ItemImage } from './ItemImage';
import { PlaceholderField } from './PlaceholderField';

interface ItemPromptProps {
  item: Item;
  /** Truncates the title and the description. */
  maxLineCount?: number;
  hasRequiredMark?: boolean;
  /** Shown beside the title. */
  trailing?: ReactNode;
}

/** What an item shows above its answer control: title, description, and image or video. */
export function ItemPrompt({
  item,
  maxLineCount,
  hasRequiredMark,
  trailing,
}: ItemPromptProps): ReactElement {
  const { t } = useTranslation();
  const { title, description, videoItem } = item;
  const image = getItemImage(item);
  const hasTitle = Boolean(title) || isQuestionItem(item);

  return (
    <>
      {(hasTitle || Boolean(description)) && (
        <View style={styles.row}>
          <View style={styles.labels}>
            {hasTitle && (
              <Text
                variant="cardTitle"
                color={title ? 'text' : 'textSecondary'}
                numberOfLines={maxLineCount}
              >
                {maxLineCount ? normalizeLine(getItemTitle(item)) : getItemTitle(item)}
                {hasRequiredMark && (
                  <Text variant="cardTitle" color="danger">
                    {'\u00a0*'}
                  </Text>
                )}
              </Text>
            )}
            {Boolean(description) && (
              <Text variant="caption" color="textSecondary" numberOfLines={maxLineCount}>
                {description}
              </Text>
            )}
          </View>
          {trailing}
        </View>
      )}
      {image && <ItemImage image={image} />}
      {videoItem && (
        <PlaceholderField
          icon="play-circle"
          label={videoItem.caption || t('builder.placeholder.video')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  labels: { flex: 1, gap: 2 },
});
