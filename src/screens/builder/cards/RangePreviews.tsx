import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getRatingIcon } from '../../../components/formItems/ratingIcons';
import { ScaleLabels } from '../../../components/formItems/ScaleLabels';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { RADIUS, SPACING } from '../../../config/layout';
import { createStylesHook } from '../../../context/ThemeContext';
import type { RatingQuestion, ScaleQuestion } from '../../../domain/forms/types';

export function ScalePreview({ scale }: { scale: ScaleQuestion }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.steps}>
        {range(scale.low ?? 0, scale.high + 1).map((value) => (
          <View key={value} style={styles.step}>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {value}
            </Text>
          </View>
        ))}
      </View>
      <ScaleLabels scale={scale} />
    </>
  );
}

export function RatingPreview({ rating }: { rating: RatingQuestion }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.icons}>
      {range(rating.ratingScaleLevel).map((index) => (
        <View key={index} style={styles.icon}>
          <Icon name={getRatingIcon(rating.iconType, false)} size={24} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  steps: { flexDirection: 'row', gap: 5 },
  step: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceMuted,
  },
  icons: { flexDirection: 'row' },
  icon: { flex: 1, maxWidth: 36 },
}));
