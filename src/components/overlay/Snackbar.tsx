import type { ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS, RADIUS, SIZE, SPACING } from '../../config/layout';
import { type SnackbarRequest, useOverlays } from '../../context/OverlayContext';
import { createStylesHook } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useSnackbarDismissal } from './useSnackbarDismissal';
import { useSnackbarPosition } from './useSnackbarPosition';

interface SnackbarProps {
  request: SnackbarRequest;
  sheetFooterHeight: number | undefined;
}

export function Snackbar({ request, sheetFooterHeight }: SnackbarProps): ReactElement {
  const styles = useStyles();
  const { store } = useOverlays();
  const { left, right } = useSafeAreaInsets();
  const { bottom, maxWidth } = useSnackbarPosition(sheetFooterHeight);
  const { message, action } = request;
  useAnnouncement(message);
  useSnackbarDismissal(request);

  function handleActionPress(): void {
    store.setState({ snackbar: null });
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.anchor, { left, right, bottom }]}
    >
      <Animated.View
        role="status"
        testID="snackbar"
        entering={FadeIn.duration(DURATION_MS.fast)}
        style={[styles.snackbar, { maxWidth }]}
      >
        <Text color="inverseText" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={handleActionPress} style={styles.action}>
            <Text variant="control" color="inversePrimary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  anchor: { position: 'absolute', margin: SPACING.lg, pointerEvents: 'box-none' },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.floatingButton,
    borderRadius: RADIUS.button,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, fontSize: 14 },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
