import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from '../context/ThemeContext';
import { useAsyncAction } from './useAsyncAction';

/** The `refreshControl` of a list: it spins while `onRefresh` runs, and shows its failure. */
export function useRefreshControl(
  onRefresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const [runRefresh, isRefreshing] = useAsyncAction(onRefresh);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={runRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
