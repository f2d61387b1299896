import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../config/layout';
import { FormIllustration } from './FormIllustration';
import type { IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The next actions, as `Button`s. */
  children?: ReactNode;
}

/** Render it inside a scroll view or as a list's empty component: it overflows small screens. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <FormIllustration icon={icon} />
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingTop: SPACING.lg,
    paddingBottom: 2 * SPACING.xxl,
  },
  title: { marginTop: SPACING.lg, textAlign: 'center' },
  message: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xl, textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: SPACING.md, marginTop: SPACING.xxl },
});
