import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getChoiceIcon } from '../../../components/formItems/getChoiceIcon';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { RADIUS, SPACING } from '../../../config/layout';
import { createStylesHook } from '../../../context/ThemeContext';
import type { ChoiceQuestion, Question } from '../../../domain/forms/types';
import { getAnswerKey } from '../../../domain/forms/itemEdits/normalizeQuestions';

const MAX_ROW_COUNT = 4;
const MAX_COLUMN_COUNT = 4;

interface GridPreviewProps {
  rows: readonly Question[];
  columns: ChoiceQuestion;
}

export function GridPreview({ rows, columns }: GridPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const columnValues = columns.options.slice(0, MAX_COLUMN_COUNT).map(({ value = '' }) => value);
  const hiddenCounts = [
    { key: 'builder.card.moreRows', count: rows.length - MAX_ROW_COUNT },
    { key: 'builder.card.moreColumns', count: columns.options.length - MAX_COLUMN_COUNT },
  ] as const;
  const hiddenSummary = hiddenCounts
    .filter(({ count }) => count > 0)
    .map(({ key, count }) => t(key, { count }))
    .join(' · ');

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <View style={styles.rowTitle} />
        {columnValues.map((value, index) => (
          <Text
            key={index}
            variant="chip"
            weight="regular"
            color="textSecondary"
            numberOfLines={1}
            style={styles.columnTitle}
          >
            {value}
          </Text>
        ))}
      </View>
      {rows.slice(0, MAX_ROW_COUNT).map((row) => (
        <View key={row.questionId} style={[styles.row, styles.answerRow]}>
          <Text variant="caption" numberOfLines={2} style={styles.rowTitle}>
            {row.rowQuestion?.title}
          </Text>
          {columnValues.map((value, index) => {
            const isCorrect = getAnswerKey(row.grading).includes(value);
            return (
              <View key={index} style={styles.cell}>
                <Icon
                  name={getChoiceIcon(columns.type, isCorrect)}
                  size={18}
                  color={isCorrect ? 'success' : 'textSecondary'}
                />
              </View>
            );
          })}
        </View>
      ))}
      {hiddenSummary !== '' && (
        <Text variant="caption" color="textSecondary">
          {hiddenSummary}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: 10 },
  answerRow: {
    paddingVertical: 7,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceMuted,
  },
  rowTitle: { width: '32%' },
  columnTitle: { flex: 1, textAlign: 'center' },
  cell: { flex: 1, alignItems: 'center' },
}));
