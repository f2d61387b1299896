import type { ReactElement } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { READABLE_COLUMN, SIZE, SPACING } from '../config/layout';

/** A screen's scrolling body: a readable column that keeps the focused field above the keyboard. */
export function ScrollContent(props: Omit<ScrollViewProps, 'contentContainerStyle'>): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={SIZE.field}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    ...READABLE_COLUMN,
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
