import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { createStylesHook, useColors } from '../context/ThemeContext';
import { Icon, type IconName } from './Icon';

const OPTION_WIDTHS = [52, 42, 32];

/** A drawn form with an amber badge that shows `icon`. */
export function FormIllustration({ icon }: { icon: IconName }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={160} height={160}>
        <Circle cx={80} cy={80} r={78} fill={colors.primaryContainer} />
        <G transform="rotate(-9 70 86)" opacity={0.25}>
          <Rect x={22} y={26} width={96} height={112} rx={14} fill={colors.primary} />
        </G>
        <Rect x={33} y={18} width={100} height={118} rx={14} fill={colors.surface} />
        <Rect x={47} y={34} width={56} height={9} rx={4.5} fill={colors.primary} />
        {OPTION_WIDTHS.map((width, index) => (
          <G key={width} transform={`translate(0 ${62 + index * 22})`}>
            <Circle cx={53} r={5} fill="none" stroke={colors.primary} strokeWidth={2} />
            <Rect x={65} y={-4} width={width} height={8} rx={4} fill={colors.border} />
          </G>
        ))}
      </Svg>
      <View style={styles.badge}>
        <Icon name={icon} size={26} color="ink" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 10,
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: colors.brandAccent,
  },
}));
