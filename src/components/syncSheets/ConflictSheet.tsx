import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { useAccountServices } from '../../context/AccountContext';
import { useFormLocalId } from '../../context/FormContext';
import { useOverlays } from '../../context/OverlayContext';
import { useFormState } from '../../hooks/forms/useFormState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { SheetControl } from '../../hooks/useSheet';
import type { FormState } from '../../services/forms/types';
import { Banner } from '../Banner';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { type Conflict, ConflictDetails } from './ConflictDetails';

export function ConflictSheet({ control }: { control: SheetControl }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      control={control}
      title={t('sync.conflict.title')}
      subtitle={t('sync.conflict.subtitle')}
      leading={<IconTile icon="git-compare-outline" tone="danger" size="medium" />}
      closeButton="close"
      footer={<ConflictChoices />}
    >
      <LatestConflict />
    </BottomSheet>
  );
}

/** Keeps showing a resolved conflict during the sheet's closing animation. */
function LatestConflict(): ReactElement | null {
  const conflict = useFormState(useShallow(selectConflict));
  const [latestConflict, setLatestConflict] = useState(conflict);
  if (conflict && conflict !== latestConflict) {
    setLatestConflict(conflict);
  }
  return latestConflict && <ConflictDetails conflict={latestConflict} />;
}

function selectConflict(state: FormState): Conflict | null {
  const { baseForm, pendingOps, unconfirmedBatches, remoteForm } = state;
  return remoteForm && { baseForm, pendingOps, unconfirmedBatches, remoteForm };
}

/** `useConflictPrompt` closes the sheet once either choice has ended the conflict. */
function ConflictChoices(): ReactElement {
  const { t } = useTranslation();
  const { forms } = useAccountServices();
  const localId = useFormLocalId();
  const { requestConfirmation, showSnackbar } = useOverlays();
  const pendingOpCount = useFormState((state) => state.pendingOps.length);
  const remoteForm = useFormState((state) => state.remoteForm);
  // It does not follow refreshes: one can update the sheet just before the user presses Reapply.
  const [reviewedForm, setReviewedForm] = useState(remoteForm);
  const [hasChangedAgain, setHasChangedAgain] = useState(false);

  const [reapplyEdits, isReapplying] = useAsyncAction(async () => {
    if (!reviewedForm) {
      return;
    }
    setHasChangedAgain(false);
    const result = await forms.reapplyEdits(localId, reviewedForm);
    if (result.status === 'changedAgain') {
      setReviewedForm(result.remoteForm);
      setHasChangedAgain(true);
    } else {
      showSnackbar({ message: t('sync.conflict.reapplied', { count: result.droppedOpCount }) });
    }
  });

  const [discardEdits] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('sync.conflict.discardTitle', { count: pendingOpCount }),
      message: t('sync.conflict.discardMessage'),
      confirmLabel: t('sync.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await forms.discardEdits(localId);
      showSnackbar({ message: t('sync.conflict.discarded') });
    }
  });

  return (
    <>
      {hasChangedAgain && <Banner icon="refresh" message={t('sync.conflict.changedAgain')} />}
      <Button label={t('sync.conflict.reapply')} isBusy={isReapplying} onPress={reapplyEdits} />
      <Button
        variant="danger"
        label={t('sync.conflict.discard')}
        isDisabled={isReapplying}
        onPress={discardEdits}
      />
    </>
  );
}
