import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, use } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../context/ThemeContext';

/** The page background, padded by the safe area. A tab bar pads the bottom edge itself. */
export function Screen({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return <View style={[styles.screen, safeAreaPadding, style]} {...viewProps} />;
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
