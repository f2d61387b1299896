import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../context/OverlayContext';

/** Asks before a back button or gesture discards the typed title. */
export function useDiscardConfirmation(hasTitle: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlays();

  async function confirmAction(action: NavigationAction): Promise<void> {
    // Creating the form replaces this screen with the Builder.
    const isConfirmed =
      action.type === 'REPLACE' ||
      (await requestConfirmation({
        title: t('templates.discard.title'),
        message: t('templates.discard.message'),
        confirmLabel: t('templates.discard.confirm'),
        cancelLabel: t('templates.discard.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(hasTitle, ({ data }) => void confirmAction(data.action));
}
