import { shuffle } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { SPACING } from '../../../config/layout';
import type { ChoiceQuestion, Question } from '../../../domain/forms/types';
import { ChoiceControl } from './ChoiceControl';

interface GridControlProps {
  rows: readonly Question[];
  columns: ChoiceQuestion;
  isShuffled: boolean | undefined;
}

/** Each row lists the columns below its title, because a table does not fit a phone. */
export function GridControl({ rows, columns, isShuffled }: GridControlProps): ReactElement {
  const orderedRows = useMemo(() => (isShuffled ? shuffle(rows) : rows), [rows, isShuffled]);
  return (
    <>
      {orderedRows.map((row) => {
        const title = row.rowQuestion?.title ?? '';
        return (
          <View key={row.questionId} style={styles.row}>
            <Text variant="label">{title}</Text>
            <ChoiceControl question={row} label={title} choices={columns} isCompact />
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm },
});
