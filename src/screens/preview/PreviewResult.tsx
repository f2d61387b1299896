import { compact, sumBy, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { getItemTitle, getSectionTitle } from '../../components/formItems/getItemTitle';
import { SectionNumber } from '../../components/formItems/SectionNumber';
import { GradientCard } from '../../components/GradientCard';
import { IconTile, type IconTileProps } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { SPACING } from '../../config/layout';
import { getTotalPoints } from '../../domain/forms/questions';
import { gradeAnswers, type QuestionGrade } from '../../domain/preview/grading';
import { useForm } from '../../hooks/forms/useForm';
import type { PreviewFlow } from './usePreviewFlow';

const TILE_BY_OUTCOME: Record<QuestionGrade['outcome'], IconTileProps> = {
  correct: { icon: 'checkmark', tone: 'success' },
  incorrect: { icon: 'close', tone: 'danger' },
  ungraded: { icon: 'create-outline', tone: 'neutral' },
};

/** Lets the author check the branches and the answer key against the answers just given. */
export function PreviewResult({ flow }: { flow: PreviewFlow }): ReactElement {
  const { sections, visitedIndexes, answersStore } = flow;
  const { t } = useTranslation();
  const totalPoints = getTotalPoints(useForm());
  const visitedSections = visitedIndexes.flatMap((index) => sections[index] ?? []);
  const visitedItems = uniq(visitedSections).flatMap((section) => section.items);
  const grades = gradeAnswers(visitedItems, answersStore.getState());
  const score = sumBy(grades, (grade) => grade.score);

  return (
    <ScrollContent>
      <GradientCard style={styles.summary}>
        <Text role="heading" variant="heading" color="onGradient">
          {t('preview.result.title')}
        </Text>
        <Text variant="caption" color="onGradientSecondary">
          {t('preview.result.message')}
        </Text>
        {totalPoints > 0 && (
          <>
            <Text variant="count" color="onGradient" style={styles.score}>
              {t('preview.result.score', { score, total: totalPoints })}
            </Text>
            <Text variant="caption" color="onGradientSecondary">
              {t('preview.result.scoreLabel')}
            </Text>
          </>
        )}
      </GradientCard>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('preview.result.restart')}
        onPress={flow.restartForm}
      />
      {sections.length > 1 && (
        <>
          <SectionLabel>{t('preview.result.path')}</SectionLabel>
          <Card testID="preview-path" variant="rows">
            {visitedSections.map((section, index) => (
              <ListRow
                key={index}
                title={getSectionTitle(section)}
                leading={<SectionNumber index={sections.indexOf(section)} />}
                style={styles.pathRow}
              />
            ))}
          </Card>
        </>
      )}
      {grades.length > 0 && (
        <>
          <SectionLabel>{t('preview.result.grades')}</SectionLabel>
          <Card variant="rows">
            {grades.map((grade) => (
              <GradeRow key={grade.question.questionId} grade={grade} />
            ))}
          </Card>
        </>
      )}
    </ScrollContent>
  );
}

function GradeRow({ grade }: { grade: QuestionGrade }): ReactElement {
  const { t } = useTranslation();
  const { item, question, outcome, score, feedback } = grade;
  return (
    <ListRow
      title={compact([getItemTitle(item), question.rowQuestion?.title]).join(': ')}
      subtitle={compact([t(`preview.result.${outcome}`), feedback]).join(' · ')}
      leading={<IconTile {...TILE_BY_OUTCOME[outcome]} />}
      trailing={
        <Text variant="control">
          {t('preview.result.score', { score, total: question.grading?.pointValue ?? 0 })}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  score: { marginTop: SPACING.sm },
  pathRow: { minHeight: 0 },
});
