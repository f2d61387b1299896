import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAccountServices } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { canReachServer } from '../../services/connectionStore';
import { useConnection } from '../useConnection';

// Each count costs a call from Google's quota, so scrolling back and forth must not repeat it.
const MAX_COUNT_AGE_MS = 15_000;

/**
 * Refreshes the counts of `visibleLocalIds` on focus, on resume, on reconnect and when the ids
 * change. The result refreshes them whatever their age, for pull to refresh.
 */
export function useCountRefresh(visibleLocalIds: readonly string[]): () => Promise<void> {
  const { alerts } = useAccountServices();
  const { diagnostics } = useServices();
  const connection = useConnection();
  const isActive = useIsFocused() && connection.isForeground && canReachServer(connection);
  const visibleIdsKey = visibleLocalIds.join();

  const refreshOldCounts = useEffectEvent((signal: AbortSignal) => {
    alerts
      .refreshCounts(visibleLocalIds, { maxAgeMs: MAX_COUNT_AGE_MS, signal })
      .catch((error: unknown) => diagnostics.reportFailure('sync', error));
  });

  useEffect(() => {
    const abortController = new AbortController();
    if (isActive) {
      refreshOldCounts(abortController.signal);
    }
    return () => abortController.abort();
  }, [isActive, visibleIdsKey]);

  return () => alerts.refreshCounts(visibleLocalIds);
}
