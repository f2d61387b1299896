import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Platform, View } from 'react-native';

import type { Tone } from '../config/colors';
import { RADIUS, SIZE, SPACING } from '../config/layout';
import { TYPOGRAPHY } from '../config/typography';
import { createStylesHook, useColors } from '../context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerChoice {
  value: string;
  label: string;
}

interface PickerFieldProps {
  /** The accessibility label. */
  label: string;
  choices: readonly PickerChoice[];
  selectedValue: string;
  onSelect: (value: string) => void;
  icon?: IconName;
  /** Fills the field with the tone's container colour. */
  tone?: Tone;
}

/** The system picker: a menu on Android, and on iOS a wheel that expands below the field. */
export function PickerField({
  label,
  choices,
  selectedValue,
  onSelect,
  icon,
  tone,
}: PickerFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedLabel = choices.find((choice) => choice.value === selectedValue)?.label;
  const frameStyle = [
    styles.frame,
    tone && { borderColor: colors[tone], backgroundColor: colors[`${tone}Container`] },
  ];

  const pickerProps = {
    accessibilityLabel: label,
    selectedValue,
    onValueChange: (value: string): void => onSelect(value),
    children: choices.map((choice) => <Picker.Item key={choice.value} {...choice} />),
  };
  const summary = (
    <View aria-hidden style={styles.summary}>
      {icon && <Icon name={icon} size={18} color={tone} />}
      <Text color={tone} numberOfLines={2} style={styles.selectedLabel}>
        {selectedLabel}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color={tone} />
    </View>
  );

  if (Platform.OS === 'ios') {
    return (
      <View style={frameStyle}>
        <Touchable
          aria-label={label}
          aria-valuetext={selectedLabel}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          {summary}
        </Touchable>
        {isExpanded && <Picker {...pickerProps} itemStyle={styles.wheelItem} />}
      </View>
    );
  }
  return (
    <View style={frameStyle}>
      {summary}
      <Picker {...pickerProps} mode="dropdown" style={styles.menuAnchor} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.field,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  selectedLabel: { flex: 1 },
  wheelItem: { fontFamily: TYPOGRAPHY.body.fontFamily, fontSize: 18, color: colors.text },
  // It covers the summary and takes its touches. TalkBack skips a view whose opacity is 0.
  menuAnchor: { position: 'absolute', width: '100%', height: '100%', opacity: 0.002 },
}));
