import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SIZE } from '../../config/layout';
import { useFormState } from '../../hooks/forms/useFormState';
import { SyncBadge } from '../SyncBadge';
import { Touchable } from '../Touchable';
import { useOpenSyncSheet } from './SyncSheetsProvider';

export function SyncButton(): ReactElement {
  const { t } = useTranslation();
  const openSyncSheet = useOpenSyncSheet();
  const syncState = useFormState((state) => state.syncState);
  const pendingOpCount = useFormState((state) => state.pendingOps.length);
  const status = t(`common.syncState.${syncState}`, { count: pendingOpCount });
  return (
    <Touchable
      aria-label={t('sync.badgeLabel', { status })}
      onPress={openSyncSheet}
      style={styles.button}
    >
      <SyncBadge syncState={syncState} pendingOpCount={pendingOpCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: SIZE.touchTarget },
});
