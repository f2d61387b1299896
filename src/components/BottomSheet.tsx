import type { ReactElement, ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS, RADIUS, READABLE_COLUMN, SIZE, SPACING } from '../config/layout';
import { createStylesHook, useColors } from '../context/ThemeContext';
import type { SheetControl } from '../hooks/useSheet';
import { Backdrop } from './overlay/Backdrop';
import { OverlayHost } from './overlay/OverlayHost';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

const DISMISS_DISTANCE = 80;
/** Keeps the screen's top bar, with the sync badge, visible above the tallest sheet. */
const MIN_TOP_GAP = 48;

export interface BottomSheetProps extends Omit<SheetHeaderProps, 'onClose'> {
  control: SheetControl;
  /**
   * `scroll` fits the sheet to its children and scrolls them. `fill` takes the full height and adds
   * no scroll view or padding, for children that bring their own list.
   */
  layout?: 'scroll' | 'fill';
  maxHeight?: number;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The only user of react-native-modal. `children` are mounted only while the sheet is visible. */
export function BottomSheet(props: BottomSheetProps): ReactElement {
  const { control, title } = props;
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // react-native-modal replaces a duration of 0 with its default.
  const durationMs = useReducedMotion() ? 1 : DURATION_MS.normal;

  return (
    <Modal
      aria-label={title}
      isVisible={control.isOpen}
      onBackButtonPress={() => control.close()}
      // `onModalHide` precedes the native dismissal, which Android does not report.
      onDismiss={control.handleHidden}
      onModalHide={Platform.OS === 'android' ? control.handleHidden : undefined}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropColor={colors.backdrop}
      backdropOpacity={0.5}
      deviceWidth={width}
      deviceHeight={height}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      style={styles.modal}
    >
      {/* Android shows a modal in its own window, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.root, { paddingTop: insets.top + MIN_TOP_GAP }]}>
        <Backdrop onPress={() => control.close()} />
        <SheetPanel {...props} />
        <OverlayHost bottomInset={insets.bottom} />
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({
  control,
  layout = 'scroll',
  maxHeight,
  footer,
  children,
  ...headerProps
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  function closeSheet(): void {
    control.close();
  }

  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(closeSheet);
      } else {
        dragOffset.set(withTiming(0, { duration: DURATION_MS.fast }));
      }
    });

  return (
    <Animated.View
      onAccessibilityEscape={closeSheet}
      style={[
        styles.panel,
        layout === 'fill' && styles.fill,
        { maxHeight, paddingBottom: insets.bottom },
        dragStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.grabber} />
          <SheetHeader {...headerProps} onClose={closeSheet} />
        </View>
      </GestureDetector>
      {layout === 'fill' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        // The `layout` mode grows a short sheet by the keyboard's height.
        <KeyboardAwareScrollView
          mode="layout"
          bottomOffset={SIZE.field}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          <View style={styles.content}>{children}</View>
        </KeyboardAwareScrollView>
      )}
      {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  modal: { margin: 0 },
  root: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    ...READABLE_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 10,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { paddingTop: SPACING.sm },
}));
