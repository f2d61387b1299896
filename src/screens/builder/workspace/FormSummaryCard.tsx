import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { GradientCard } from '../../../components/GradientCard';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../config/layout';
import { getTotalPoints, isQuestionItem, isQuizForm } from '../../../domain/forms/questions';
import { getPublishStatus } from '../../../domain/sharing/publishStatus';
import { useFormState } from '../../../hooks/forms/useFormState';
import { useBuilder } from '../BuilderContext';

const MAX_LINE_COUNT = 4;

/** The form's title, description and totals. A tap edits them. */
export function FormSummaryCard(): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useBuilder();
  const canEdit = useFormState((state) => state.canEdit);
  const { title, description } = useFormState((state) => state.form.info);

  return (
    <Touchable
      testID="builder-header"
      accessibilityHint={canEdit ? t('builder.summary.editHint') : undefined}
      disabled={!canEdit}
      onPress={openSettings}
      style={styles.button}
    >
      <GradientCard>
        <View style={styles.titleRow}>
          <Text
            variant="heading"
            color="onGradient"
            numberOfLines={MAX_LINE_COUNT}
            style={styles.title}
          >
            {title || t('common.untitledForm')}
          </Text>
          {canEdit && <Icon name="create-outline" color="onGradientSecondary" />}
        </View>
        {(canEdit || Boolean(description)) && (
          <Text variant="caption" color="onGradientSecondary" numberOfLines={MAX_LINE_COUNT}>
            {description || t('builder.summary.addDescription')}
          </Text>
        )}
        <SummaryChips />
      </GradientCard>
    </Touchable>
  );
}

function SummaryChips(): ReactElement {
  const { t } = useTranslation();
  const isQuiz = useFormState((state) => isQuizForm(state.form));
  const totalPoints = useFormState((state) => getTotalPoints(state.form));
  const questionCount = useFormState((state) => state.form.items.filter(isQuestionItem).length);
  const publishStatus = useFormState((state) => getPublishStatus(state.form));
  const points = t('common.points', { count: totalPoints });

  return (
    <View style={styles.chips}>
      {isQuiz && (
        <Chip
          tone="onGradient"
          icon="school-outline"
          label={t('builder.summary.quiz', { points })}
        />
      )}
      <Chip tone="onGradient" label={t('builder.questionCount', { count: questionCount })} />
      {publishStatus !== 'legacy' && (
        <Chip tone="onGradient" label={t(`builder.summary.${publishStatus}`)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginBottom: SPACING.md },
  titleRow: { flexDirection: 'row', gap: SPACING.sm, marginBottom: 2 },
  title: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 10 },
});
