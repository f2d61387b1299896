import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getChoiceIcon } from '../../../components/formItems/getChoiceIcon';
import { ItemImage } from '../../../components/formItems/ItemImage';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../config/layout';
import { hasCustomBranch } from '../../../domain/forms/itemEdits/branchEdits';
import type { ChoiceQuestion } from '../../../domain/forms/types';
import { BranchChip } from './BranchChip';

const MAX_ROW_COUNT = 6;
const MARKER_SIZE = 19;
const THUMBNAIL_SIZE = 56;

interface ChoicePreviewProps {
  choices: ChoiceQuestion;
  answerKey: readonly string[];
}

export function ChoicePreview({ choices, answerKey }: ChoicePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { type, options } = choices;
  // The last row holds the count of the hidden options.
  const visibleCount = options.length > MAX_ROW_COUNT ? MAX_ROW_COUNT - 1 : options.length;

  return (
    <View style={styles.options}>
      {options.slice(0, visibleCount).map((option, index) => {
        const isCorrect = option.value !== undefined && answerKey.includes(option.value);
        return (
          <View key={index} style={styles.option}>
            {type === 'DROP_DOWN' && !isCorrect ? (
              <Text variant="caption" color="textSecondary" style={styles.number}>
                {index + 1}.
              </Text>
            ) : (
              <Icon
                name={getChoiceIcon(type, isCorrect)}
                size={MARKER_SIZE}
                color={isCorrect ? 'success' : 'textSecondary'}
              />
            )}
            {option.image && <ItemImage image={option.image} thumbnailSize={THUMBNAIL_SIZE} />}
            <Text
              color={option.isOther ? 'textSecondary' : 'text'}
              numberOfLines={2}
              style={styles.label}
            >
              {option.isOther ? t('builder.card.otherOption') : option.value}
            </Text>
            {hasCustomBranch(option) && <BranchChip option={option} />}
          </View>
        );
      })}
      {visibleCount < options.length && (
        <Text variant="caption" color="textSecondary" style={styles.hiddenCount}>
          {t('builder.card.moreOptions', { count: options.length - visibleCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.xs },
  option: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 24 },
  number: { minWidth: MARKER_SIZE, textAlign: 'center' },
  label: { flex: 1, fontSize: 14 },
  hiddenCount: { marginLeft: MARKER_SIZE + 10 },
});
