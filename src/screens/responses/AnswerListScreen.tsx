import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SPACING } from '../../config/layout';
import { createStylesHook } from '../../context/ThemeContext';
import { findCurrentRespondent, type Respondent } from '../../domain/responses/respondents';
import { summarizeQuestion } from '../../domain/responses/summarizeQuestion';
import { tallyAnswers } from '../../domain/responses/tallyAnswers';
import { useRespondents } from '../../hooks/responses/useRespondents';
import { useResponses } from '../../hooks/responses/useResponses';
import { useSheet } from '../../hooks/useSheet';
import type { RootScreenProps } from '../../navigation/routes';
import { AnswerList } from './answerList/AnswerList';
import { ResponsePage } from './individual/ResponsePage';
import { NoResponses } from './status/NoResponses';

/** Every answer to one question. Tapping one shows the response that it belongs to. */
export function AnswerListScreen({ route }: RootScreenProps<'AnswerList'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { questionId } = route.params;
  const state = useResponses('new');
  const { responses } = state;
  const { respondents, questions, maxScore } = useRespondents(responses);
  const responseSheet = useSheet();
  const [selection, setSelection] = useState<Respondent | null>(null);
  const respondent = findCurrentRespondent(respondents, selection);

  const summary = useMemo(() => {
    const matchingQuestions = questions.filter((question) => question.questionId === questionId);
    return tallyAnswers(matchingQuestions, responses).map(summarizeQuestion)[0];
  }, [questions, questionId, responses]);

  function showResponse(selectedRespondent: Respondent): void {
    setSelection(selectedRespondent);
    responseSheet.open();
  }

  return (
    <Screen>
      <ScreenHeader title={t('responses.answerList.title')} />
      <ConnectionBanner offlineMessage={t('responses.offline')} />
      {summary && summary.answerCount > 0 ? (
        <AnswerList summary={summary} respondents={respondents} onSelect={showResponse} />
      ) : (
        <ScrollContent>
          {state.isComplete ? (
            <EmptyState
              icon="chatbubble"
              title={t('responses.answerList.emptyTitle')}
              message={t('responses.answerList.emptyMessage')}
            />
          ) : (
            <NoResponses state={state} />
          )}
        </ScrollContent>
      )}
      {respondent && (
        <BottomSheet
          control={responseSheet}
          layout="fill"
          closeButton="close"
          title={t('responses.unnamedResponse', { number: respondent.index + 1 })}
        >
          <View style={styles.sheetContent}>
            <ResponsePage respondent={respondent} questions={questions} maxScore={maxScore} />
          </View>
        </BottomSheet>
      )}
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheetContent: { flex: 1, paddingTop: SPACING.md, backgroundColor: colors.background },
}));
