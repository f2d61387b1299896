import type { ViewToken } from '@shopify/flash-list';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { LiveCards } from '../../components/liveCount/LiveCards';
import { useCountRefresh } from '../../hooks/alerts/useCountRefresh';
import { useNow } from '../../hooks/useNow';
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
  const now = useNow(CLOCK_INTERVAL_MS);
  const removeForm = useRemoveForm();
  const actionsSheet = useSheet();
  const [selectedSummary, setSelectedSummary] = useState<FormSummary | null>(null);
  const [visibleLocalIds, setVisibleLocalIds] = useState(new Set<string>());
  // A new form has a count only once it has reached Google.
  const refreshCounts = useCountRefresh(
    summaries
      .filter(({ localId, formId }) => formId !== null && visibleLocalIds.has(localId))
      .map(({ localId }) => localId),
  );

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<FormSummary>[] }) =>
      setVisibleLocalIds(new Set(viewableItems.map(({ item }) => item.localId))),
    [],
  );

  function showActions(summary: FormSummary): void {
    setSelectedSummary(summary);
    actionsSheet.open();
  }

  return (
    <>
      <CardList
        data={summaries}
        keyExtractor={(summary) => summary.localId}
        onViewableItemsChanged={handleViewableItemsChanged}
        onRefresh={() => Promise.all([onRefresh(), refreshCounts()])}
        ListHeaderComponent={isSearching ? null : LiveCards}
        emptyState={
          <EmptyState
            icon="search"
            title={t('formList.noResults.title')}
            message={t('formList.noResults.message')}
          >
            <BrowseDriveButton />
          </EmptyState>
        }
        renderCard={(summary) => (
          <SwipeToRemove onRemove={() => removeForm(summary.localId)}>
            <FormRow summary={summary} now={now} onShowActions={() => showActions(summary)} />
          </SwipeToRemove>
        )}
      />
      {selectedSummary && (
        <FormActionsSheet control={actionsSheet} summary={selectedSummary} onRemove={removeForm} />
      )}
    </>
  );
}
