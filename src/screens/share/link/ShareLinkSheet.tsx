import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/BottomSheet';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useOverlays } from '../../../context/OverlayContext';
import { useConnection } from '../../../hooks/useConnection';
import type { SheetControl } from '../../../hooks/useSheet';
import type { LinkActions } from './useLinkActions';

interface ShareLinkSheetProps {
  control: SheetControl;
  actions: LinkActions;
}

export function ShareLinkSheet({ control, actions }: ShareLinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  const { runSystemModal, showError } = useOverlays();

  function closeAndRun(action: () => Promise<void>): void {
    control.close(() => void runSystemModal(action).catch(showError));
  }

  return (
    <BottomSheet control={control} title={t('share.link.sheetTitle')} closeButton="close">
      {actions.warning !== undefined && <Banner icon="warning-outline" message={actions.warning} />}
      <View>
        <ListRow
          title={t('share.link.shareLink')}
          subtitle={t('share.link.shareLinkHint')}
          leading={<IconTile icon="link" size="large" />}
          onPress={() => closeAndRun(actions.shareLink)}
        />
        <ListRow
          title={t('share.link.shareQrCode')}
          subtitle={t('share.link.shareQrCodeHint')}
          leading={<IconTile icon="qr-code" tone="violet" size="large" />}
          onPress={() => closeAndRun(actions.shareQrCode)}
        />
        <ListRow
          title={t('share.link.open')}
          subtitle={t(isOnline ? 'share.link.openHint' : 'common.needsConnection')}
          leading={<IconTile icon="open-outline" tone="teal" size="large" />}
          disabled={!isOnline}
          onPress={() => closeAndRun(actions.openLink)}
        />
      </View>
    </BottomSheet>
  );
}
