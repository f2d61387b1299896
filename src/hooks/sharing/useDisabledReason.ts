import { useTranslation } from 'react-i18next';

import { useFormState } from '../forms/useFormState';
import { useCanReachServer } from '../useConnection';

/** Why the open form's publishing and sharing cannot be changed now, in the user's words. */
export function useDisabledReason(): string | undefined {
  const { t } = useTranslation();
  const canReachServer = useCanReachServer();
  const canEdit = useFormState((state) => state.canEdit);
  const isCreated = useFormState((state) => state.formId !== null);

  if (!canEdit) {
    return t('share.needsEditAccess');
  }
  if (!canReachServer) {
    return t('common.needsConnection');
  }
  return isCreated ? undefined : t('share.notAtGoogle');
}
