import { type DerivedValue, useDerivedValue, withTiming } from 'react-native-reanimated';

import { DURATION_MS } from '../../../config/layout';

const TIMING = { duration: DURATION_MS.normal };

/** Starts at `fraction`, and animates to each later value on the UI thread. */
export function useAnimatedFraction(fraction: number): DerivedValue<number> {
  return useDerivedValue(() => withTiming(fraction, TIMING));
}
