import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountServices } from '../../context/AccountContext';
import { useFormLocalId } from '../../context/FormContext';
import { useOverlays } from '../../context/OverlayContext';
import type { AppErrorCode } from '../../domain/errorCodes';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { SheetControl } from '../../hooks/useSheet';
import { isAccessErrorCode } from '../../services/sync/syncErrors';
import { ErrorCard } from './ErrorCard';

interface QueueErrorCardProps {
  errorCode: AppErrorCode;
  control: SheetControl;
}

/** Why the whole queue stopped. A form that this account lost can be saved as a new one. */
export function QueueErrorCard({ errorCode, control }: QueueErrorCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { forms } = useAccountServices();
  const localId = useFormLocalId();
  const { showSnackbar } = useOverlays();

  const [saveAsNewForm, isSaving] = useAsyncAction(async () => {
    const copy = await forms.saveAsNewForm(localId);
    control.close(() => {
      navigation.dispatch(StackActions.replace('Form', { localId: copy.localId }));
      showSnackbar({ message: t('sync.stopped.saved', { count: copy.incompleteItemCount }) });
    });
  });

  const saveAction = { label: t('sync.stopped.save'), isBusy: isSaving, onPress: saveAsNewForm };
  return (
    <ErrorCard
      title={t('sync.stopped.title')}
      message={t(`errors.${errorCode}`)}
      actions={isAccessErrorCode(errorCode) ? [saveAction] : undefined}
    />
  );
}
