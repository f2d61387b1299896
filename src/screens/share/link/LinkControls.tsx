import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SIZE, SPACING } from '../../../config/layout';
import { createStylesHook } from '../../../context/ThemeContext';
import type { ResponderLink } from '../../../domain/sharing/responderLink';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSheet } from '../../../hooks/useSheet';
import { ShareLinkSheet } from './ShareLinkSheet';
import { useLinkActions } from './useLinkActions';
import { useQrCodeCapture } from './useQrCodeCapture';

export function LinkControls({ link }: { link: ResponderLink }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useSheet();
  const { captureView, capturePng } = useQrCodeCapture(link.url);
  const actions = useLinkActions(link.url, capturePng);
  const [copyLink] = useAsyncAction(actions.copyLink);
  const [saveQrCode, isSaving] = useAsyncAction(actions.saveQrCode);

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={t('share.link.copyLabel')}
        onPress={() => copyLink()}
        style={styles.link}
      >
        <Icon name="link" />
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.fill}>
          {link.url.replace(/^https?:\/\//, '')}
        </Text>
        <Text variant="control" color="primary">
          {t('share.link.copy')}
        </Text>
      </Touchable>
      {link.prefillCount > 0 && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {t('share.link.prefilled', { count: link.prefillCount })}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          size="medium"
          icon="download-outline"
          label={t('share.qrCode.save')}
          isBusy={isSaving}
          onPress={saveQrCode}
          style={styles.fill}
        />
        <Button
          size="medium"
          icon="share-outline"
          label={t('share.link.share')}
          onPress={sheet.open}
          style={styles.fill}
        />
      </View>
      {captureView}
      <ShareLinkSheet control={sheet} actions={actions} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: SPACING.md },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.field,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  note: { textAlign: 'center' },
  buttons: { flexDirection: 'row', gap: 10 },
  fill: { flex: 1 },
}));
