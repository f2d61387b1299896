import { compact, partition, upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountServices } from '../../context/AccountContext';
import { useFormLocalId } from '../../context/FormContext';
import type { PendingOp } from '../../domain/ops/types';
import { useFormState } from '../../hooks/forms/useFormState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCanReachServer } from '../../hooks/useConnection';
import { useNow } from '../../hooks/useNow';
import type { SheetControl } from '../../hooks/useSheet';
import { formatRelativeTime } from '../../i18n/format';
import { Banner } from '../Banner';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ConnectionBanner } from '../ConnectionBanner';
import type { EditDescription } from './describeChange';
import { describeOp } from './describeOp';
import { EditList } from './EditList';
import { FailedEditCard } from './FailedEditCard';
import { QueueErrorCard } from './QueueErrorCard';
import { SyncStatusText } from './SyncStatusText';

const CLOCK_INTERVAL_MS = 30_000;

export function SyncSheet({ control }: { control: SheetControl }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet control={control} title={t('sync.title')} footer={<SyncNowButton />}>
      <SyncStatusText />
      <ConnectionBanner hasMargins={false} />
      <QueueDetails control={control} />
    </BottomSheet>
  );
}

function QueueDetails({ control }: { control: SheetControl }): ReactElement {
  const { t } = useTranslation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const { syncState, syncErrorCode, pendingOps, droppedOpCount } = useFormState((state) => state);
  const [failedOps, waitingOps] = partition(pendingOps, ({ state }) => state === 'failed');

  return (
    <>
      {syncState === 'synced' && (
        <Banner tone="success" icon="cloud-done-outline" message={t('sync.allSynced')} />
      )}
      {droppedOpCount > 0 && (
        <Banner
          icon="alert-circle-outline"
          message={t('sync.repaired', { count: droppedOpCount })}
        />
      )}
      {syncErrorCode && <QueueErrorCard errorCode={syncErrorCode} control={control} />}
      {failedOps.map((pendingOp) => (
        <FailedEditCard key={pendingOp.opId} pendingOp={pendingOp} />
      ))}
      <EditList
        heading={t('sync.waiting')}
        tone="warning"
        edits={waitingOps.map((pendingOp) => describeWaitingOp(pendingOp, now))}
      />
    </>
  );
}

function describeWaitingOp({ op, createdAt }: PendingOp, now: number): EditDescription {
  const description = describeOp(op);
  const detail = compact([description.detail, formatRelativeTime(createdAt, now)]).join(' · ');
  return { ...description, detail: upperFirst(detail) };
}

function SyncNowButton(): ReactElement {
  const { t } = useTranslation();
  const { forms } = useAccountServices();
  const localId = useFormLocalId();
  const canReachServer = useCanReachServer();
  const isSyncing = useFormState((state) => state.isSyncing);
  const [syncNow, isRunning] = useAsyncAction(() => forms.syncNow(localId));
  return (
    <Button
      icon="sync"
      label={t(canReachServer ? 'sync.syncNow' : 'common.needsConnection')}
      isBusy={isSyncing || isRunning}
      isDisabled={!canReachServer}
      onPress={syncNow}
    />
  );
}
