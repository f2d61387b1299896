import { useWindowDimensions } from 'react-native';

import { SIZE } from '../config/layout';

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= SIZE.tabletBreakpoint;
}
