import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Lexend_400Regular,
  Lexend_500Medium,
  Lexend_600SemiBold,
  Lexend_700Bold,
};

export const FONT_FAMILY = {
  regular: 'Lexend_400Regular',
  medium: 'Lexend_500Medium',
  semiBold: 'Lexend_600SemiBold',
  bold: 'Lexend_700Bold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TYPOGRAPHY = {
  count: { fontFamily: FONT_FAMILY.bold, fontSize: 40, lineHeight: 46 },
  screenTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 35 },
  heading: { fontFamily: FONT_FAMILY.semiBold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILY.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: FONT_FAMILY.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: FONT_FAMILY.medium, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: FONT_FAMILY.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
export type FontWeight = keyof typeof FONT_FAMILY;

export const MAX_FONT_SCALE = 2;
