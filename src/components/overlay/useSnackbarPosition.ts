import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SIZE, SPACING } from '../../config/layout';
import { useOverlays } from '../../context/OverlayContext';

const MIN_WIDTH = 260;
const MAX_WIDTH = 480;

interface SnackbarPosition {
  /** The height at the window's bottom edge that the snackbar and its margin stay above. */
  bottom: number;
  maxWidth: number;
}

/** Above the tab bar, and beside the floating button or, if that is too narrow, above it too. */
export function useSnackbarPosition(sheetFooterHeight: number | undefined): SnackbarPosition {
  const { tabBarCount, floatingButton } = useStore(useOverlays().store);
  const { fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  if (sheetFooterHeight !== undefined) {
    return { bottom: insets.bottom + sheetFooterHeight, maxWidth: MAX_WIDTH };
  }
  const bottom = insets.bottom + (tabBarCount > 0 ? SIZE.tabBar : 0);
  if (!floatingButton) {
    return { bottom, maxWidth: MAX_WIDTH };
  }
  const availableWidth = floatingButton.x - SPACING.lg - SPACING.md;
  return availableWidth >= MIN_WIDTH * fontScale
    ? { bottom, maxWidth: Math.min(availableWidth, MAX_WIDTH) }
    : { bottom: bottom + floatingButton.height + SPACING.md, maxWidth: MAX_WIDTH };
}
