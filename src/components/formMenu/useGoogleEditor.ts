import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { getEditorUrl } from '../../domain/forms/googleLinks';
import { useFormState } from '../../hooks/forms/useFormState';
import { useConnection } from '../../hooks/useConnection';

interface GoogleEditor {
  /** `null` if the editor can be opened. */
  unavailableMessage: string | null;
  openEditor(): void;
}

/** Opens the open form in Google Forms. */
export function useGoogleEditor(): GoogleEditor {
  const { t } = useTranslation();
  const { device } = useServices();
  const { showError } = useOverlays();
  const { isOnline } = useConnection();
  const formId = useFormState((state) => state.formId);
  const onlineMessage = formId === null ? t('builder.menu.notSyncedYet') : null;

  return {
    unavailableMessage: isOnline ? onlineMessage : t('common.needsConnection'),
    openEditor: () => {
      if (formId !== null) {
        device.openUrl(getEditorUrl(formId)).catch(showError);
      }
    },
  };
}
