import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useAccountServices } from '../../context/AccountContext';
import { type ConfirmationRequest, useOverlays } from '../../context/OverlayContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { FormState } from '../../services/forms/types';

/** Removes a form from this device after a confirmation that says what would be lost. */
export function useRemoveForm(): (localId: string) => void {
  const { t } = useTranslation();
  const { forms } = useAccountServices();
  const { requestConfirmation, showSnackbar } = useOverlays();

  const [removeForm] = useAsyncAction(async (localId: string) => {
    const isConfirmed = await requestConfirmation({
      ...describeRemoval(await forms.loadForm(localId), t),
      confirmLabel: t('formList.remove.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await forms.removeForm(localId);
      showSnackbar({ message: t('formList.remove.done') });
    }
  });
  return removeForm;
}

function describeRemoval(
  { formId, form, pendingOps }: FormState,
  t: TFunction,
): Pick<ConfirmationRequest, 'title' | 'message'> {
  const title = form.info.title || t('common.untitledForm');
  if (formId === null) {
    return {
      title: t('formList.remove.unsentTitle'),
      message: t('formList.remove.uncreatedMessage', { title }),
    };
  }
  if (pendingOps.length > 0) {
    return {
      title: t('formList.remove.unsentTitle'),
      message: t('formList.remove.unsentMessage', { title, count: pendingOps.length }),
    };
  }
  return { title: t('formList.remove.title'), message: t('formList.remove.message', { title }) };
}
