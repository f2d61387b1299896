import { type ReactElement, useMemo, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS, SPACING } from '../config/layout';
import { SheetOpeningContext } from '../context/SheetOpeningContext';
import { useIsCompactHeight } from '../hooks/useIsCompactHeight';
import { Backdrop } from './overlay/Backdrop';
import { OverlayHost } from './overlay/OverlayHost';
import { SheetPanel, type SheetPanelProps } from './sheet/SheetPanel';
import { SheetScrim } from './sheet/SheetScrim';

/** Keeps the screen's top bar, with the sync badge, visible above the tallest sheet. */
const MIN_TOP_GAP = 48;

/** The only user of react-native-modal. `children` are mounted only while the sheet is visible. */
export function BottomSheet(props: SheetPanelProps): ReactElement {
  const { control, title } = props;
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [hasOpened, setHasOpened] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  // react-native-modal replaces a duration of 0 with its default.
  const durationMs = useReducedMotion() ? 1 : DURATION_MS.normal;
  const safeAreaPadding = {
    paddingTop: insets.top + (useIsCompactHeight() ? SPACING.sm : MIN_TOP_GAP),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  // The default animations slide by the window's height at launch, which a rotation changes.
  const animationProps = useMemo(
    () => ({
      animationIn: { from: { translateY: height }, to: { translateY: 0 } },
      animationOut: { from: { translateY: 0 }, to: { translateY: height } },
    }),
    [height],
  );

  function handleHidden(): void {
    setHasOpened(false);
    control.handleHidden();
  }

  return (
    <Modal
      aria-label={title}
      isVisible={control.isOpen}
      onBackButtonPress={() => control.close()}
      onModalShow={() => setHasOpened(true)}
      // `onModalHide` precedes the native dismissal, which Android does not report.
      onDismiss={handleHidden}
      onModalHide={Platform.OS === 'android' ? handleHidden : undefined}
      {...animationProps}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      hasBackdrop={false}
      useNativeDriver
      statusBarTranslucent
      style={styles.modal}
    >
      <SheetScrim isVisible={control.isOpen} />
      {/* Android shows a modal in its own window, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.root, safeAreaPadding]}>
        <Backdrop onPress={() => control.close()} />
        <SheetOpeningContext value={!hasOpened}>
          <SheetPanel {...props} onFooterResize={setFooterHeight} />
        </SheetOpeningContext>
        <OverlayHost sheetFooterHeight={footerHeight} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  root: { flex: 1, justifyContent: 'flex-end' },
});
