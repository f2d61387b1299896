import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../config/layout';
import { createStylesHook } from '../../context/ThemeContext';
import { Text } from '../Text';

const TILE_SIZE = 28;

export function SectionNumber({ index }: { index: number }): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Text variant="control" color="primary">
        {index + 1}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.primaryContainer,
  },
}));
