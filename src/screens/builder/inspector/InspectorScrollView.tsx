import { createContext, type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {
  type AnimatedRef,
  type SharedValue,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import { SIZE, SPACING } from '../../../config/layout';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';

interface ScrollControl {
  scrollRef: AnimatedRef<KeyboardAwareScrollViewRef>;
  scrollOffset: SharedValue<number>;
}

/** Lets a dragged row scroll the Inspector. */
export const ScrollControlContext = createContext<ScrollControl | null>(null);

export function InspectorScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const scrollControl = useMemo(() => ({ scrollRef, scrollOffset }), [scrollRef, scrollOffset]);
  // In landscape only one line fits between the tabs and the keyboard.
  const keyboardGap = useIsCompactHeight() ? SPACING.sm : SIZE.field + SPACING.xl;
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      onScroll={handleScroll}
      bottomOffset={keyboardGap}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <ScrollControlContext value={scrollControl}>{children}</ScrollControlContext>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
