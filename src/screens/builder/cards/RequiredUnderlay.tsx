import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { RADIUS } from '../../../config/layout';
import { createStylesHook } from '../../../context/ThemeContext';
import { isItemRequired } from '../../../domain/forms/questions';
import type { Item } from '../../../domain/forms/types';

interface RequiredUnderlayProps {
  item: Item;
  progress: SharedValue<number>;
}

/** Mounted behind a card for the duration of a swipe. It names the swipe's result. */
export function RequiredUnderlay({ item, progress }: RequiredUnderlayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // The item changes on release, while the card is still sliding back.
  const [wasRequired] = useState(isItemRequired(item));
  const labelStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0.2, 1], [0, 1], 'clamp'),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.7, 1], 'clamp') }],
  }));

  return (
    <View aria-hidden style={[styles.underlay, wasRequired && styles.optionalUnderlay]}>
      <Animated.View style={[styles.label, labelStyle]}>
        <Icon name={wasRequired ? 'remove-circle' : 'medical'} color="onPrimary" />
        <Text variant="caption" weight="semiBold" color="onPrimary" maxFontSizeMultiplier={1.2}>
          {wasRequired ? t('builder.card.optional') : t('common.required')}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  underlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '50%',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
  optionalUnderlay: { backgroundColor: colors.neutral },
  label: { alignItems: 'center', gap: 2, width: 92 },
}));
