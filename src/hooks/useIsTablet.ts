import { useWindowDimensions } from 'react-native';

import { SIZE } from '../config/layout';

/** A phone in landscape is as wide as a tablet, but too short for a side pane. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= SIZE.tabletBreakpoint && height >= SIZE.compactHeightBreakpoint;
}
