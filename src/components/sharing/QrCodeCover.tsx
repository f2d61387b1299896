import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../config/layout';
import { createStylesHook } from '../../context/ThemeContext';
import { Icon } from '../Icon';
import { Text } from '../Text';

const ICON_SIZE_RATIO = 0.26;

interface QrCodeCoverProps {
  size: number;
  message: string;
  children?: ReactNode;
}

/** Replaces a QR code that responders could not use. It grows with large text. */
export function QrCodeCover({ size, message, children }: QrCodeCoverProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cover, { minWidth: size, minHeight: size }]}>
      <Icon name="qr-code-outline" size={size * ICON_SIZE_RATIO} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
  message: { textAlign: 'center' },
}));
