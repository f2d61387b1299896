import { useTranslation } from 'react-i18next';

import { useAccountServices } from '../../context/AccountContext';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { createDriveApi } from '../../lib/api/driveApi';
import type { FormSummary } from '../../services/forms/types';
import { type DuplicateDependencies, duplicateForm } from '../../services/sharing/duplicateForm';
import { useFileAccessRequest } from './useFileAccessRequest';

/** Resolves with the copy's `localId`, or with `null` after a cancellation or a displayed error. */
export function useDuplicateForm(): (summary: FormSummary) => Promise<string | null> {
  const { t } = useTranslation();
  const { diagnostics } = useServices();
  const { apiClient, forms } = useAccountServices();
  const { requestConfirmation, showError } = useOverlays();
  const requestFileAccess = useFileAccessRequest();

  return async ({ localId, title }) => {
    const dependencies: DuplicateDependencies = {
      forms,
      diagnostics,
      driveApi: createDriveApi(apiClient),
      requestFileAccess: (formId) => requestFileAccess({ localId, formId, title }),
      confirmMissingEdits: (count) =>
        requestConfirmation({
          title: t('share.duplicate.unsentTitle'),
          message: t('share.duplicate.unsentMessage', { count }),
          confirmLabel: t('share.duplicate.confirm'),
        }),
    };
    const copyTitle = t('share.duplicate.title', { title: title || t('common.untitledForm') });
    try {
      return await duplicateForm(dependencies, localId, copyTitle);
    } catch (error) {
      diagnostics.reportFailure('sharing', error);
      showError(error);
      return null;
    }
  };
}
