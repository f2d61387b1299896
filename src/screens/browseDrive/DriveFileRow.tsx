import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FormIcon } from '../../components/FormIcon';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../config/layout';
import type { DriveFile } from '../../domain/forms/types';
import { useFormSummaries } from '../../hooks/forms/useFormSummaries';
import { useNow } from '../../hooks/useNow';
import { formatRelativeTime } from '../../i18n/format';

const CLOCK_INTERVAL_MS = 60_000;

interface DriveFileRowProps {
  file: DriveFile;
  onPress: (file: DriveFile) => void;
}

export function DriveFileRow({ file, onPress }: DriveFileRowProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const { formId, name, modifiedTime, canEdit, isOwnedByUser, ownerName } = file;
  const summary = useFormSummaries().find((candidate) => candidate.formId === formId);
  // A file in a shared drive has no owner.
  const origin = ownerName ? t('drive.sharedBy', { name: ownerName }) : t('drive.sharedDrive');

  return (
    <Touchable testID="drive-file-row" onPress={() => onPress(file)} style={styles.grow}>
      <Card style={[styles.card, styles.grow]}>
        <FormIcon isQuiz={summary?.isQuiz ?? false} size="large" />
        <View style={styles.details}>
          <Text variant="cardTitle" numberOfLines={2}>
            {name || t('common.untitledForm')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('formList.edited', { time: formatRelativeTime(Date.parse(modifiedTime), now) })}
          </Text>
          <View style={styles.chips}>
            {summary && (
              <Chip icon="checkmark" tone="success" label={t('drive.inList')} style={styles.chip} />
            )}
            {!canEdit && (
              <Chip icon="eye-outline" label={t('formList.viewOnly')} style={styles.chip} />
            )}
            {!isOwnedByUser && (
              <Chip icon="people-outline" tone="teal" label={origin} style={styles.chip} />
            )}
          </View>
        </View>
        <Icon name="chevron-forward" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 14 },
  details: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  chip: { marginTop: 6 },
});
