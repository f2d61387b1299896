import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS, RADIUS, READABLE_COLUMN, SIZE, SPACING } from '../../config/layout';
import { createStylesHook } from '../../context/ThemeContext';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import type { SheetControl } from '../../hooks/useSheet';
import { SheetHeader, type SheetHeaderProps } from '../SheetHeader';
import { useCloseOnBlur } from './useCloseOnBlur';

const DISMISS_DISTANCE = 80;

export interface SheetPanelProps extends Omit<SheetHeaderProps, 'onClose'> {
  control: SheetControl;
  /**
   * `scroll` fits the sheet to its children and scrolls them. `fill` takes the full height and adds
   * no scroll view or padding, for children that bring their own list.
   */
  layout?: 'scroll' | 'fill';
  maxHeight?: number;
  /** Stays visible below the scrolling content, unless that would leave no room to scroll in. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetPanel({
  control,
  layout = 'scroll',
  maxHeight,
  footer,
  children,
  onFooterResize,
  ...headerProps
}: SheetPanelProps & { onFooterResize: (height: number) => void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const shouldScrollFooter = useIsCompactHeight() && layout === 'scroll';
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  useCloseOnBlur(control);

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

  const footerView = footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null;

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
          // A hardware keyboard can then scroll content that has no control.
          tabIndex={0}
          bottomOffset={SIZE.field}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          <View style={styles.content}>{children}</View>
          {shouldScrollFooter && footerView}
        </KeyboardAwareScrollView>
      )}
      <View onLayout={(event) => onFooterResize(event.nativeEvent.layout.height)}>
        {!shouldScrollFooter && footerView}
      </View>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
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
