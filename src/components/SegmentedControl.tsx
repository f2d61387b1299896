import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '../config/layout';
import { createStylesHook } from '../context/ThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

// React Native gives `tab` no trait on iOS, so VoiceOver would read a segment as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface Segment<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** `tab` switches the content below; `radio` sets a value. */
  segmentRole?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  selectedValue,
  onSelect,
  segmentRole = 'tab',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isTabList = segmentRole === 'tab';
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === selectedValue;
        return (
          <Touchable
            key={segment.value}
            role={isTabList ? TAB_ROLE : 'radio'}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onSelect(segment.value)}
            style={styles.segment}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Text
                variant="control"
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={1.4}
                numberOfLines={1}
              >
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const INDICATOR_INSET = 3;

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.field, backgroundColor: colors.border },
  segment: { flex: 1, minHeight: SIZE.touchTarget, padding: INDICATOR_INSET },
  indicator: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.field - INDICATOR_INSET,
  },
  selectedIndicator: { backgroundColor: colors.surface },
}));
