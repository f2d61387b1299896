import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../config/layout';
import { useOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useConnection } from '../hooks/useConnection';
import { Banner } from './Banner';
import { Button } from './Button';

interface ConnectionBannerProps {
  /** Says what being offline means on this screen. */
  offlineMessage?: string;
  /** `false` inside a container that has its own padding. */
  hasMargins?: boolean;
}

/** Sits below a screen's header. Renders nothing while the server is reachable. */
export function ConnectionBanner({
  offlineMessage,
  hasMargins = true,
}: ConnectionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { session } = useServices();
  const { runSystemModal } = useOverlays();
  const { isOnline, isSessionExpired } = useConnection();
  const [reconnect, isReconnecting] = useAsyncAction(() => runSystemModal(session.signIn));

  if (!isOnline) {
    const message = offlineMessage ?? t('common.offline');
    return (
      <Banner icon="cloud-offline-outline" message={message} style={hasMargins && styles.margins} />
    );
  }
  if (isSessionExpired) {
    return (
      <Banner
        icon="key-outline"
        message={t('common.sessionExpired')}
        style={hasMargins && styles.margins}
        action={
          <Button
            variant="text"
            size="medium"
            label={t('common.reconnect')}
            isBusy={isReconnecting}
            onPress={reconnect}
          />
        }
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  margins: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
