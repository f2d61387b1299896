import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../config/layout';
import { useFormState } from '../../hooks/forms/useFormState';
import { isAccessErrorCode } from '../../services/sync/syncErrors';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { useOpenSyncSheet } from './SyncSheetsProvider';

/** Shown for the errors that no retry resolves: lost access and a failed local write. */
export function SyncErrorBanner(): ReactElement | null {
  const { t } = useTranslation();
  const openSyncSheet = useOpenSyncSheet();
  const errorCode = useFormState((state) => state.syncErrorCode);
  if (errorCode === null || !(isAccessErrorCode(errorCode) || errorCode === 'storage_failed')) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={t(`errors.${errorCode}`)}
      style={styles.banner}
      action={
        <Button variant="text" size="medium" label={t('sync.details')} onPress={openSyncSheet} />
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
