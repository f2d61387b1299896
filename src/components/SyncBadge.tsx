import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, type ChipProps } from './Chip';

const CHIP_BY_SYNC_STATE = {
  synced: { tone: 'success', icon: 'cloud-done-outline' },
  pending: { tone: 'warning', icon: 'time-outline' },
  conflict: { tone: 'danger', icon: 'git-compare-outline' },
  error: { tone: 'danger', icon: 'alert-circle-outline' },
} as const satisfies Record<string, Pick<ChipProps, 'tone' | 'icon'>>;

interface SyncBadgeProps {
  syncState: keyof typeof CHIP_BY_SYNC_STATE;
  pendingOpCount: number;
}

export function SyncBadge({ syncState, pendingOpCount }: SyncBadgeProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`common.syncState.${syncState}`, { count: pendingOpCount });
  return <Chip {...CHIP_BY_SYNC_STATE[syncState]} label={label} />;
}
