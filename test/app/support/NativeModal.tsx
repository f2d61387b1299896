import { useEffect, useRef } from 'react';
import { type ModalProps, Platform, View } from 'react-native';

export function NativeModal({ visible = true, onDismiss, ...viewProps }: ModalProps) {
  const wasVisibleRef = useRef(visible);

  useEffect(() => {
    if (wasVisibleRef.current && !visible && Platform.OS === 'ios') {
      onDismiss?.();
    }
    wasVisibleRef.current = visible;
  }, [visible, onDismiss]);

  return visible ? <View {...viewProps} testID="native-modal" /> : null;
}
