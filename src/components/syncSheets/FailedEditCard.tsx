import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountServices } from '../../context/AccountContext';
import { useFormLocalId } from '../../context/FormContext';
import { useOverlays } from '../../context/OverlayContext';
import type { PendingOp } from '../../domain/ops/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { describeOp } from './describeOp';
import { ErrorCard } from './ErrorCard';

export function FailedEditCard({ pendingOp }: { pendingOp: PendingOp }): ReactElement {
  const { t } = useTranslation();
  const { forms } = useAccountServices();
  const localId = useFormLocalId();
  const { requestConfirmation, showSnackbar } = useOverlays();
  const { opId, op, errorCode } = pendingOp;
  const { title } = describeOp(op);

  const [retryOp, isRetrying] = useAsyncAction(() => forms.retryOp(localId, opId));
  const [discardOp] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('sync.failed.discardTitle'),
      message: t('sync.failed.discardMessage'),
      confirmLabel: t('sync.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const count = await forms.discardOp(localId, opId);
      showSnackbar({ message: t('sync.failed.discarded', { count }) });
    }
  });

  return (
    <ErrorCard
      title={title}
      message={t(`errors.${errorCode ?? 'unexpected_error'}`)}
      actions={[
        { label: t('common.tryAgain'), isBusy: isRetrying, onPress: retryOp },
        { label: t('sync.failed.discard'), variant: 'surfaceDanger', onPress: discardOp },
      ]}
    />
  );
}
