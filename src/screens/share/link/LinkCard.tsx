import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { ResponderQrCode } from '../../../components/sharing/ResponderQrCode';
import { SPACING } from '../../../config/layout';
import { useResponderLink } from '../../../hooks/sharing/useResponderLink';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { LinkControls } from './LinkControls';

const QR_CODE_SIZE = { phone: 176, tablet: 260 };

export function LinkCard(): ReactElement {
  const link = useResponderLink();
  const isTablet = useIsTablet();
  return (
    <Card style={styles.card}>
      <ResponderQrCode size={isTablet ? QR_CODE_SIZE.tablet : QR_CODE_SIZE.phone} />
      {link && <LinkControls link={link} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
