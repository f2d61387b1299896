import { FlashList, type ViewToken } from '@shopify/flash-list';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { LiveCards } from '../../components/liveCount/LiveCards';
import { FLOATING_BUTTON_CLEARANCE, SPACING } from '../../config/layout';
import { useCountRefresh } from '../../hooks/alerts/useCountRefresh';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSheet } from '../../hooks/useSheet';
import type { FormSummary } from '../../services/forms/types';
import { BrowseDriveButton } from './BrowseDriveButton';
import { FormActionsSheet } from './FormActionsSheet';
import { FormRow } from './FormRow';
import { SwipeToRemove } from './SwipeToRemove';
import { useRemoveForm } from './useRemoveForm';

const CLOCK_INTERVAL_MS = 30_000;

interface FormRowsProps {
  summaries: readonly FormSummary[];
  isSearching: boolean;
  onRefresh: () => Promise<unknown>;
}

export function FormRows({ summaries, isSearching, onRefresh }: FormRowsProps): ReactElement {
  const { t } = useTranslation();
  const columnCount = useIsTablet() ? 2 : 1;
  const now = useNow(CLOCK_INTERVAL_MS);
  const removeForm = useRemoveForm();
  const actionsSheet = useSheet();
  const [selectedSummary, setSelectedSummary] = useState<FormSummary | null>(null);
  const [visibleLocalIds, setVisibleLocalIds] = useState<string[]>([]);
  const refreshCounts = useCountRefresh(visibleLocalIds);
  const refreshControl = useRefreshControl(() => Promise.all([onRefresh(), refreshCounts()]));

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<FormSummary>[] }) =>
      setVisibleLocalIds(viewableItems.map(({ item }) => item.localId)),
    [],
  );

  function showActions(summary: FormSummary): void {
    setSelectedSummary(summary);
    actionsSheet.open();
  }

  return (
    <>
      <FlashList
        data={summaries}
        keyExtractor={(summary) => summary.localId}
        numColumns={columnCount}
        // A new or edited form moves to the top, where it must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        onViewableItemsChanged={handleViewableItemsChanged}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={isSearching ? null : LiveCards}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('formList.noResults.title')}
            message={t('formList.noResults.message')}
          >
            <BrowseDriveButton />
          </EmptyState>
        }
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <SwipeToRemove onRemove={() => removeForm(item.localId)}>
              <FormRow summary={item} now={now} onShowActions={() => showActions(item)} />
            </SwipeToRemove>
          </View>
        )}
      />
      {selectedSummary && (
        <FormActionsSheet control={actionsSheet} summary={selectedSummary} onRemove={removeForm} />
      )}
    </>
  );
}

const CELL_PADDING = SPACING.md / 2;

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg - CELL_PADDING,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  header: { paddingHorizontal: CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: SPACING.md },
});
