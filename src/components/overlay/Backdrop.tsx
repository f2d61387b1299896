import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** Receives taps outside a sheet or dialog. Screen readers use the content's own close button. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      accessible={false}
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
    />
  );
}
