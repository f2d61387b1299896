import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useAccount, useAccountServices } from '../../context/AccountContext';
import { type ConfirmationRequest, useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const { forms } = useAccountServices();
  const { displayName } = useAccount();
  const { requestConfirmation } = useOverlays();
  const label = t('settings.signOut.action');

  function getWarning(): Pick<ConfirmationRequest, 'title' | 'message'> {
    const { summaries } = forms.listStore.getState();
    const unsentForms = summaries.filter(
      ({ formId, pendingOpCount }) => formId === null || pendingOpCount > 0,
    );
    if (unsentForms.length === 0) {
      return { title: t('settings.signOut.title'), message: t('settings.signOut.message') };
    }
    return {
      title: t('settings.signOut.unsentTitle'),
      message: t('settings.signOut.unsentMessage', {
        count: unsentForms.length,
        title: unsentForms[0]?.title || t('common.untitledForm'),
        name: displayName,
      }),
    };
  }

  const [signOut] = useAsyncAction(async () => {
    if (await requestConfirmation({ ...getWarning(), confirmLabel: label, isDestructive: true })) {
      await session.signOut();
    }
  });

  return <Button variant="danger" icon="log-out-outline" label={label} onPress={signOut} />;
}
