import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '../config/colors';

export const ThemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
  return use(ThemeContext);
}

export function useColors(): Colors {
  return COLORS[useThemeScheme()];
}

/** Builds a style sheet once per scheme, and returns the hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useThemeScheme()];
  };
}
