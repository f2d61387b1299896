import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../config/layout';
import type { CompactResponse } from '../../../domain/responses/compactResponse';
import {
  type ResponseSummary,
  summarizeResponses,
} from '../../../domain/responses/summarizeResponses';
import { useAnsweredForm } from '../../../hooks/responses/useAnsweredForm';
import { useResponsesRefresh } from '../../../hooks/responses/useResponsesRefresh';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { MostMissedCard } from './MostMissedCard';
import { QuestionCard } from './QuestionCard';
import { ScoresCard } from './ScoresCard';
import { TotalCard } from './TotalCard';

interface Cell {
  key: string;
  card: ReactElement;
}

export function SummaryTab({ responses }: { responses: readonly CompactResponse[] }): ReactElement {
  const form = useAnsweredForm();
  const summary = useMemo(() => summarizeResponses(form, responses), [form, responses]);
  const cells = useMemo(() => listCells(summary), [summary]);
  const columnCount = useIsTablet() ? 2 : 1;
  const refreshControl = useRefreshControl(useResponsesRefresh());

  return (
    <FlashList
      testID="responses-summary"
      tabIndex={0}
      masonry
      numColumns={columnCount}
      data={cells}
      keyExtractor={(cell) => cell.key}
      renderItem={renderCell}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<TotalCard summary={summary} />}
      ListHeaderComponentStyle={styles.cell}
    />
  );
}

function listCells({ scores, mostMissed, questions }: ResponseSummary): Cell[] {
  const cells: Cell[] = [];
  if (scores) {
    cells.push({ key: 'scores', card: <ScoresCard scores={scores} /> });
  }
  if (mostMissed.length > 0) {
    cells.push({ key: 'mostMissed', card: <MostMissedCard tallies={mostMissed} /> });
  }
  for (const summary of questions) {
    cells.push({ key: summary.question.questionId, card: <QuestionCard summary={summary} /> });
  }
  return cells;
}

/** The key stops a recycled card from animating from another question's bars. */
function renderCell({ item }: ListRenderItemInfo<Cell>): ReactElement {
  return (
    <View key={item.key} style={styles.cell}>
      {item.card}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg - SPACING.md / 2 },
  cell: { paddingHorizontal: SPACING.md / 2, paddingBottom: SPACING.md },
});
