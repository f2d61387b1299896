import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormState } from '../../hooks/forms/useFormState';
import { useNow } from '../../hooks/useNow';
import { formatRelativeTime } from '../../i18n/format';
import { Text } from '../Text';

const SECOND_MS = 1_000;

/** "Last synced 2 min ago. Trying again in 8 seconds." */
export function SyncStatusText(): ReactElement {
  const { t } = useTranslation();
  const now = useNow(SECOND_MS);
  const lastSyncedAt = useFormState((state) => state.lastSyncedAt);
  const nextRetryAt = useFormState((state) => state.nextRetryAt);

  const lastSyncText =
    lastSyncedAt === null
      ? t('sync.neverSynced')
      : t('sync.lastSynced', { time: formatRelativeTime(lastSyncedAt, now) });
  const retryText =
    nextRetryAt !== null &&
    t('sync.nextRetry', { count: Math.max(1, Math.round((nextRetryAt - now) / SECOND_MS)) });

  return (
    <Text variant="caption" color="textSecondary">
      {compact([lastSyncText, retryText]).join(' ')}
    </Text>
  );
}
