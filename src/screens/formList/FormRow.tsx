import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FormIcon } from '../../components/FormIcon';
import { IconButton } from '../../components/IconButton';
import { SyncBadge } from '../../components/SyncBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../config/layout';
import { formatRelativeTime } from '../../i18n/format';
import type { FormSummary } from '../../services/forms/types';
import { ResponseCount } from './ResponseCount';

interface FormRowProps {
  summary: FormSummary;
  now: number;
  onShowActions: () => void;
}

export function FormRow({ summary, now, onShowActions }: FormRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localId, isQuiz, canEdit, lastEditedAt, syncState, pendingOpCount } = summary;
  const title = summary.title || t('common.untitledForm');

  return (
    <Card style={styles.card}>
      <Touchable
        testID="form-list-row"
        onPress={() => navigation.navigate('Form', { localId, screen: 'Builder' })}
        onLongPress={onShowActions}
        style={styles.row}
      >
        <FormIcon isQuiz={isQuiz} size="large" />
        <View style={styles.details}>
          <Text variant="cardTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('formList.edited', { time: formatRelativeTime(lastEditedAt, now) })}
          </Text>
          <View style={styles.badges}>
            <SyncBadge syncState={syncState} pendingOpCount={pendingOpCount} />
            {!canEdit && <Chip icon="eye-outline" label={t('formList.viewOnly')} />}
          </View>
        </View>
        <ResponseCount localId={localId} now={now} />
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        iconSize={18}
        label={t('formList.actions', { title })}
        onPress={onShowActions}
        style={styles.actions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: 14,
  },
  details: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
  actions: { marginLeft: -SPACING.xs },
});
