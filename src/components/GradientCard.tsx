import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { HEADER_GRADIENT } from '../config/colors';
import { RADIUS } from '../config/layout';
import { createStylesHook } from '../context/ThemeContext';

/** Its content uses the `onGradient` colours. */
export function GradientCard({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <LinearGradient {...HEADER_GRADIENT} style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: 18,
    borderRadius: RADIUS.headerCard,
    backgroundColor: colors.brand,
    overflow: 'hidden',
  },
}));
