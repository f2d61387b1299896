import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { type RefreshControlProps, StyleSheet, View } from 'react-native';

import { READABLE_COLUMN, SPACING } from '../../../config/layout';
import { useServices } from '../../../context/ServicesContext';
import { getResponseUrl } from '../../../domain/forms/googleLinks';
import { useFormState } from '../../../hooks/forms/useFormState';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { AnswerCard } from './AnswerCard';
import { RespondentCard, type RespondentCardProps } from './RespondentCard';

interface ResponsePageProps extends RespondentCardProps {
  /** False for a page beside the screen, which must not take the keyboard focus. */
  isInteractive?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** One whole response. */
export function ResponsePage({
  respondent,
  questions,
  maxScore,
  isInteractive = true,
  refreshControl,
}: ResponsePageProps): ReactElement {
  const { device } = useServices();
  const formId = useFormState((state) => state.formId);
  const { responseId, answers } = respondent.response;
  const shownQuestions = questions.filter(
    ({ type, questionId }) => type !== 'deleted' || questionId in answers,
  );
  const [openInGoogleForms] = useAsyncAction(async () => {
    if (formId !== null) {
      await device.openUrl(getResponseUrl(formId, responseId));
    }
  });

  return (
    <FlashList
      tabIndex={isInteractive ? 0 : -1}
      data={shownQuestions}
      keyExtractor={(question) => question.questionId}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={
        <RespondentCard respondent={respondent} questions={shownQuestions} maxScore={maxScore} />
      }
      ListHeaderComponentStyle={styles.cell}
      renderItem={({ item: question }) => (
        <View style={styles.cell}>
          <AnswerCard
            question={question}
            response={respondent.response}
            isInteractive={isInteractive}
            onOpenInGoogleForms={openInGoogleForms}
          />
        </View>
      )}
    />
  );
}

// `touchAction` leaves horizontal drags to the pager around this list.
const CONTENT_STYLE = { flexGrow: 1, touchAction: 'pan-y' } as const;

const styles = StyleSheet.create({
  cell: { ...READABLE_COLUMN, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
