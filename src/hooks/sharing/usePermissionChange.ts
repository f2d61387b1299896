import { useTranslation } from 'react-i18next';

import { useFormLocalId } from '../../context/FormContext';
import { hasErrorCode } from '../../lib/api/ApiError';
import { useFormState } from '../forms/useFormState';
import { useDisabledReason } from './useDisabledReason';
import { useFileAccessRequest } from './useFileAccessRequest';
import { useSharing } from './useSharing';

interface PermissionChange {
  /** Mutations with this scope run one at a time, as Drive requires for a file's permissions. */
  scope: { id: string };
  disabledReason: string | undefined;
  /** Opens Google's picker if the app may not change this file yet. `false` means declined. */
  ensureFileAccess(): Promise<boolean>;
}

/** What every change to the open form's Drive permissions needs. */
export function usePermissionChange(): PermissionChange {
  const { t } = useTranslation();
  const localId = useFormLocalId();
  const formId = useFormState((state) => state.formId);
  const title = useFormState((state) => state.form.info.title);
  const { data: sharing, refetch } = useSharing();
  const requestFileAccess = useFileAccessRequest();
  const lockedReason = sharing?.canShare === false ? t('share.sharingLocked') : undefined;

  async function needsFileAccess(): Promise<boolean> {
    if (sharing) {
      return !sharing.isAppAuthorized;
    }
    const { data, error } = await refetch({ cancelRefetch: false });
    return data?.isAppAuthorized === false || hasErrorCode(error, 'file_access_required');
  }

  return {
    scope: { id: `permissions:${localId}` },
    disabledReason: useDisabledReason() ?? lockedReason,
    async ensureFileAccess() {
      if (formId === null) {
        return false;
      }
      return (await needsFileAccess()) ? requestFileAccess({ localId, formId, title }) : true;
    },
  };
}
