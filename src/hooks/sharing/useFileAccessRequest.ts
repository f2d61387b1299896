import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { getQueryKey } from './queryKeys';

interface RequestedFile {
  localId: string;
  formId: string;
  title: string | undefined;
}

/** Explains, then opens Google's picker for one form. Resolves with `false` if the user declines. */
export function useFileAccessRequest(): (file: RequestedFile) => Promise<boolean> {
  const { t } = useTranslation();
  const { session } = useServices();
  const { requestConfirmation, runSystemModal } = useOverlays();
  const queryClient = useQueryClient();

  return async ({ localId, formId, title }) => {
    const isConfirmed = await requestConfirmation({
      title: t('share.fileAccess.title'),
      message: t('share.fileAccess.message', { title: title || t('common.untitledForm') }),
      confirmLabel: t('share.fileAccess.action'),
    });
    const isGranted =
      isConfirmed &&
      (await runSystemModal(() => session.requestAccess({ access: 'pickFile', formId })));
    if (isGranted) {
      await queryClient.invalidateQueries({ queryKey: getQueryKey('sharing', localId) });
    }
    return isGranted;
  };
}
