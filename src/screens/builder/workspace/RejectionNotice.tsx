import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useOpenSyncSheet } from '../../../components/syncSheets/SyncSheetsProvider';
import { SPACING } from '../../../config/layout';
import { useFormState } from '../../../hooks/forms/useFormState';

/** Gives Google's reason for rejecting an edit of the item, if it rejected one. */
export function RejectionNotice({ itemId }: { itemId: string }): ReactElement | null {
  const { t } = useTranslation();
  const openSyncSheet = useOpenSyncSheet();
  const errorCode = useFormState(
    ({ pendingOps }) =>
      pendingOps.find(
        ({ state, op }) => state === 'failed' && 'itemId' in op && op.itemId === itemId,
      )?.errorCode,
  );
  return errorCode ? (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={t('builder.card.notSynced', { reason: t(`errors.${errorCode}`) })}
      style={styles.banner}
      action={
        <Button variant="text" size="medium" label={t('sync.details')} onPress={openSyncSheet} />
      }
    />
  ) : null;
}

const styles = StyleSheet.create({
  banner: { marginTop: -SPACING.sm, marginBottom: SPACING.md },
});
