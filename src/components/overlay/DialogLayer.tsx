import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';

import { SCRIM_OPACITY } from '../../config/colors';
import { SPACING } from '../../config/layout';
import { createStylesHook } from '../../context/ThemeContext';
import { Backdrop } from './Backdrop';

interface DialogLayerProps {
  label: string;
  onCancel: () => void;
  children: ReactNode;
}

/** Covers the window and centres a dialog in it. */
export function DialogLayer({ label, onCancel, children }: DialogLayerProps): ReactElement {
  const styles = useStyles();
  const content = (
    <View style={styles.root}>
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <Backdrop onPress={onCancel} />
      {children}
    </View>
  );

  if (Platform.OS === 'ios') {
    return <InlineLayer onCancel={onCancel}>{content}</InlineLayer>;
  }
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onCancel}
    >
      {content}
    </Modal>
  );
}

/** If a sheet closed under a native modal, iOS would dismiss only that modal and block all touches. */
function InlineLayer({ onCancel, children }: Omit<DialogLayerProps, 'label'>): ReactElement {
  const layerRef = useRef<View>(null);

  useEffect(() => {
    Keyboard.dismiss();
    if (layerRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(layerRef.current, 'focus');
    }
  }, []);

  return (
    <View
      ref={layerRef}
      accessibilityViewIsModal
      onAccessibilityEscape={onCancel}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  root: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  scrim: { backgroundColor: colors.backdrop, opacity: SCRIM_OPACITY },
}));
