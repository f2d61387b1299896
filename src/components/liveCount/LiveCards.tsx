import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAccountServices } from '../../context/AccountContext';
import { isLiveCountOn } from '../../domain/alerts/alertSettings';
import { useFormSummaries } from '../../hooks/forms/useFormSummaries';
import { LiveCard } from './LiveCard';

/** A card for each running live count. */
export function LiveCards(): ReactElement[] {
  const settings = useStore(useAccountServices().alerts.settingsStore);
  return useFormSummaries()
    .filter(({ localId }) => isLiveCountOn(settings.get(localId)))
    .map((summary) => <LiveCard key={summary.localId} summary={summary} />);
}
