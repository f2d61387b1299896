import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../../context/OverlayContext';
import { useServices } from '../../../context/ServicesContext';
import { buildFileName } from '../../../domain/fileName';
import { useFormState } from '../../../hooks/forms/useFormState';
import { usePublishStatus } from '../../../hooks/sharing/usePublishStatus';

export interface LinkActions {
  /** Why responders cannot use the link now. It can still be shared, for a poster made early. */
  warning: string | undefined;
  copyLink(): Promise<void>;
  shareLink(): Promise<void>;
  openLink(): Promise<void>;
  saveQrCode(): Promise<void>;
  shareQrCode(): Promise<void>;
}

export function useLinkActions(url: string, capturePng: () => Promise<string>): LinkActions {
  const { t } = useTranslation();
  const { fileSharing, photoLibrary, openUrl } = useServices().device;
  const { showSnackbar, showError } = useOverlays();
  const { status } = usePublishStatus();
  const fileName = useFormState(({ form }) => buildFileName(form.info.title, '-qr-code.png'));
  const warning =
    status === 'unpublished' || status === 'closed' ? t(`share.link.warning.${status}`) : undefined;

  function showResult(result: string): void {
    showSnackbar({
      message: warning ? t('share.link.resultWithWarning', { result, warning }) : result,
    });
  }

  return {
    warning,
    async copyLink() {
      await setStringAsync(url);
      showResult(t('share.link.copied'));
    },
    shareLink: () => fileSharing.shareLink(url),
    openLink: () => openUrl(url),
    async saveQrCode() {
      if (await photoLibrary.savePng(fileName, await capturePng())) {
        showResult(t('share.qrCode.saved'));
        return;
      }
      showSnackbar({
        message: t('share.qrCode.permissionDenied'),
        action: {
          label: t('share.qrCode.openSettings'),
          onPress: () => void photoLibrary.openPermissionSettings().catch(showError),
        },
      });
    },
    shareQrCode: async () => fileSharing.sharePng(fileName, await capturePng()),
  };
}
