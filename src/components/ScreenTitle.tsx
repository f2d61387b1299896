import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../config/layout';
import { Text } from './Text';

interface ScreenTitleProps {
  title: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** The large title of a home tab. */
export function ScreenTitle({ title, children }: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  title: { flex: 1 },
});
