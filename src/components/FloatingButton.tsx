import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import type { LayoutRectangle } from 'react-native';

import { RADIUS, SHADOW, SIZE, SPACING } from '../config/layout';
import { useOverlays } from '../context/OverlayContext';
import { createStylesHook } from '../context/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  label: string;
  /** `compact` shows only the plus sign. */
  variant: 'compact' | 'extended';
  onPress: () => void;
}

export function FloatingButton({ label, variant, onPress }: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const { store } = useOverlays();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  useFocusEffect(
    useCallback(() => {
      store.setState({ floatingButton: layout });
      return () => {
        // The next screen gains the focus before this one loses it.
        if (store.getState().floatingButton === layout) {
          store.setState({ floatingButton: null });
        }
      };
    }, [store, layout]),
  );

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={styles.button}
    >
      <Icon name="add" size={variant === 'compact' ? 28 : 24} color="onPrimary" />
      {variant === 'extended' && (
        <Text variant="cardTitle" color="onPrimary" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZE.floatingButton,
    minHeight: SIZE.floatingButton,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
    boxShadow: SHADOW.floatingButton,
  },
  label: { paddingHorizontal: SPACING.sm },
}));
