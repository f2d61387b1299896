import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../config/layout';
import { useDisabledReason } from '../../hooks/sharing/useDisabledReason';
import { usePublishStatus } from '../../hooks/sharing/usePublishStatus';
import { useResponderLink } from '../../hooks/sharing/useResponderLink';
import { Button } from '../Button';
import { Text } from '../Text';
import { QrCode } from './QrCode';
import { QrCodeCover } from './QrCodeCover';

/** The open form's QR code, covered for as long as a scan would not lead to the questions. */
export function ResponderQrCode({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  const link = useResponderLink();
  const disabledReason = useDisabledReason();
  const { status, isChanging, setStatus } = usePublishStatus();

  if (link === null) {
    return <QrCodeCover size={size} message={disabledReason ?? t('share.notAtGoogle')} />;
  }
  if (status === 'unpublished' || status === 'closed') {
    return (
      <QrCodeCover size={size} message={t(`share.qrCode.${status}`)}>
        <Button
          size="medium"
          label={t(status === 'closed' ? 'share.qrCode.reopen' : 'share.qrCode.publish')}
          isBusy={isChanging}
          isDisabled={disabledReason !== undefined}
          onPress={() => setStatus('open')}
          style={styles.button}
        />
        {disabledReason !== undefined && (
          <Text variant="caption" color="textSecondary">
            {disabledReason}
          </Text>
        )}
      </QrCodeCover>
    );
  }
  return (
    <View accessible role="img" aria-label={t('share.qrCode.label')} style={styles.code}>
      <QrCode url={link.url} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: RADIUS.card, overflow: 'hidden' },
  button: { paddingHorizontal: SPACING.xl },
});
