import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../config/colors';
import { useColors } from '../context/ThemeContext';
import { Icon, type IconName } from './Icon';

const DIMENSIONS = {
  small: { tileSize: 28, iconSize: 16, borderRadius: 9 },
  medium: { tileSize: 36, iconSize: 19, borderRadius: 11 },
  large: { tileSize: 44, iconSize: 22, borderRadius: 13 },
} as const;

export interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof DIMENSIONS;
}

export function IconTile({ icon, tone = 'primary', size = 'small' }: IconTileProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Container`];
  const { tileSize, iconSize, borderRadius } = DIMENSIONS[size];
  return (
    <View
      style={[styles.tile, { width: tileSize, height: tileSize, borderRadius, backgroundColor }]}
    >
      <Icon name={icon} size={iconSize} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
