import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { RADIUS, SHADOW, SPACING } from '../../config/layout';
import { createStylesHook } from '../../context/ThemeContext';
import { playHaptic } from '../../lib/haptics';

interface SwipeToRemoveProps {
  onRemove: () => void;
  children: ReactNode;
}

export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleSwipe(): void {
    playHaptic('swipeThreshold');
    swipeableRef.current?.close();
    onRemove();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableWillOpen={handleSwipe}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <View style={styles.actionBackground} />
          <Icon name="remove-circle-outline" size={24} color="onPrimary" />
          <Text variant="control" color="onPrimary">
            {t('formList.remove.action')}
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flexGrow: 1, borderRadius: RADIUS.card, boxShadow: SHADOW.card },
  content: { flexGrow: 1 },
  action: { width: 104, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  // It extends under the card's rounded corners.
  actionBackground: {
    position: 'absolute',
    inset: 0,
    left: -RADIUS.card,
    backgroundColor: colors.danger,
  },
}));
