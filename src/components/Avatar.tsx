import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../config/colors';
import { RADIUS } from '../config/layout';
import { useColors } from '../context/ThemeContext';
import { Text } from './Text';

export function Avatar({ name, tone = 'primary' }: { name: string; tone?: Tone }): ReactElement {
  const backgroundColor = useColors()[`${tone}Container`];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
      <Text variant="control" color={tone} maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => Array.from(word)[0]?.toUpperCase()).join('');
}

const styles = StyleSheet.create({
  avatar: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
