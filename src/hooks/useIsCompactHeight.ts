import { useWindowDimensions } from 'react-native';

import { SIZE } from '../config/layout';

/** Whether few lines of text fit in the window: a phone in landscape, or very large text. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SIZE.compactHeightBreakpoint;
}
