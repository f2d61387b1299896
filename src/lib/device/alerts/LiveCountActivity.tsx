import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  activityBackgroundTint,
  background,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  shapes,
} from '@expo/ui/swift-ui/modifiers';
import { pick } from 'es-toolkit';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import { COLORS, type Colors } from '../../../config/colors';
import type { LiveCountContent } from './types';

const COLOR_NAMES = [
  'brand',
  'surface',
  'text',
  'textSecondary',
  'primary',
  'success',
  'warning',
] as const;

export interface LiveCountActivityProps {
  content: LiveCountContent;
  colors: Pick<Colors, (typeof COLOR_NAMES)[number]>;
}

/** The status island is always black, so every layout uses the dark colours. */
export function buildActivityProps(content: LiveCountContent): LiveCountActivityProps {
  return { content, colors: pick(COLORS.dark, COLOR_NAMES) };
}

/**
 * The `widget` directive compiles this function to a string that the widget extension evaluates.
 * It can therefore use only its arguments and @expo/ui, and nothing else from this module.
 */
export function LiveCountActivity(
  { content, colors }: LiveCountActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const isStale = environment.isStale === true || content.isStale;

  function renderIcon(size: number): ReactElement {
    return (
      <Image
        systemName="doc.text.fill"
        size={size * 0.55}
        color={colors.text}
        modifiers={[
          frame({ width: size, height: size }),
          background(colors.brand, shapes.roundedRectangle({ cornerRadius: size * 0.26 })),
          accessibilityHidden(),
        ]}
      />
    );
  }

  function renderTotal(text: string, size: number, color: string): ReactElement {
    return (
      <Text
        modifiers={[
          font({ size, weight: 'bold', design: 'rounded' }),
          monospacedDigit(),
          foregroundStyle(isStale ? colors.textSecondary : color),
          lineLimit(1),
          minimumScaleFactor(0.6),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderLine(
    text: string,
    textStyle: 'headline' | 'footnote',
    color: string,
  ): ReactElement {
    return (
      <Text modifiers={[font({ textStyle }), foregroundStyle(color), lineLimit(1)]}>{text}</Text>
    );
  }

  const title = renderLine(content.title, 'headline', colors.text);
  const caption = renderLine(content.caption, 'footnote', colors.textSecondary);
  const status = isStale
    ? renderLine(content.staleText, 'footnote', colors.warning)
    : renderLine(content.newCountText, 'footnote', colors.success);
  const staleIcon = <Image systemName="clock" size={16} color={colors.warning} />;

  return {
    banner: (
      <HStack
        spacing={10}
        modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.surface)]}
      >
        {renderIcon(38)}
        <VStack alignment="leading" spacing={2}>
          {title}
          {caption}
        </VStack>
        <Spacer />
        <VStack alignment="trailing" spacing={0} modifiers={[layoutPriority(1)]}>
          {renderTotal(content.totalText, 36, colors.text)}
          {status}
        </VStack>
      </HStack>
    ),
    compactLeading: isStale ? staleIcon : renderIcon(22),
    compactTrailing: renderTotal(content.shortTotalText, 15, colors.primary),
    minimal: renderTotal(content.shortTotalText, 13, colors.primary),
    expandedLeading: renderIcon(38),
    expandedCenter: title,
    expandedTrailing: renderTotal(content.totalText, 32, colors.text),
    expandedBottom: (
      <HStack modifiers={[padding({ horizontal: 8 })]}>
        {caption}
        <Spacer />
        {status}
      </HStack>
    ),
  };
}
