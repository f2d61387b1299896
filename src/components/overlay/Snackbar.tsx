import { type ReactElement, useEffect } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS, RADIUS, SIZE, SPACING } from '../../config/layout';
import { type OverlayState, type SnackbarRequest, useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { createStylesHook } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const SNACKBAR_TIMEOUT_MS = 5_000;

interface SnackbarProps {
  request: SnackbarRequest;
  bottomInset: number;
  floatingButton: OverlayState['floatingButton'];
}

export function Snackbar({ request, bottomInset, floatingButton }: SnackbarProps): ReactElement {
  const styles = useStyles();
  const { store, dismissSnackbar } = useOverlays();
  const { connectionStore } = useServices();
  const { left, right } = useSafeAreaInsets();
  const { message, action } = request;
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(dismissSnackbar, SNACKBAR_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [request, dismissSnackbar]);

  // Timers stop in the background, and an offer to undo keeps its edit from being sent.
  useEffect(
    () =>
      connectionStore.subscribe(({ isForeground }) => {
        if (!isForeground && request.onDismiss) {
          dismissSnackbar();
        }
      }),
    [connectionStore, request, dismissSnackbar],
  );

  function handleActionPress(): void {
    store.setState({ snackbar: null });
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[
        styles.anchor,
        { left, right, bottom: bottomInset },
        floatingButton && styles[floatingButton],
      ]}
    >
      <Animated.View
        role="status"
        testID="snackbar"
        entering={FadeIn.duration(DURATION_MS.fast)}
        style={styles.snackbar}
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

const FLOATING_BUTTON_MARGIN = SPACING.lg + SIZE.floatingButton + SPACING.md;

const useStyles = createStylesHook((colors) => ({
  anchor: {
    position: 'absolute',
    marginLeft: SPACING.lg,
    marginRight: SPACING.lg,
    marginBottom: SPACING.lg,
    pointerEvents: 'box-none',
  },
  compact: { marginRight: FLOATING_BUTTON_MARGIN },
  extended: { marginBottom: FLOATING_BUTTON_MARGIN },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: 480,
    minHeight: SIZE.floatingButton,
    borderRadius: RADIUS.button,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, fontSize: 14 },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
