import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../config/layout';
import { useFormLocalId } from '../../../context/FormContext';
import { useFormCount } from '../../../hooks/alerts/useFormCount';
import { formatNumber } from '../../../i18n/format';
import { HorizontalBar } from '../charts/HorizontalBar';
import { formatOutOf } from '../labels';

/** The progress of the first download. The bar needs the total, which the server may not have yet. */
export function DownloadProgress({ downloadedCount }: { downloadedCount: number }): ReactElement {
  const { t } = useTranslation();
  const total = useFormCount(useFormLocalId())?.total ?? 0;
  const hasTotal = total >= downloadedCount;
  const progressText = hasTotal
    ? formatOutOf(downloadedCount, total)
    : formatNumber(downloadedCount);
  const title = t('responses.download.title');
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuetext={progressText}
      style={styles.card}
    >
      <View style={styles.texts}>
        <Text variant="control" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {progressText}
        </Text>
      </View>
      {hasTotal && <HorizontalBar fraction={downloadedCount / total} tone="primary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  texts: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
