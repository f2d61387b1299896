import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SHADOW, SPACING } from '../config/layout';
import { createStylesHook } from '../context/ThemeContext';

interface CardProps extends ViewProps {
  /** `rows` is for `ListRow` and `ToggleRow` children, which bring their own vertical padding. */
  variant?: 'content' | 'rows';
}

export function Card({ variant = 'content', style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...viewProps} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
  content: { paddingVertical: SPACING.lg },
  rows: { paddingVertical: SPACING.xs },
}));
