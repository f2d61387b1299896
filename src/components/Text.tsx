import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../config/colors';
import {
  FONT_FAMILY,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
} from '../config/typography';
import { useColors } from '../context/ThemeContext';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILY[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
