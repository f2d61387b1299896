import { useMemo } from 'react';

import type { CompactResponse } from '../../domain/responses/compactResponse';
import { getMaxScore } from '../../domain/responses/marks';
import { listRespondents, type Respondent } from '../../domain/responses/respondents';
import {
  listResponseQuestions,
  type ResponseQuestion,
} from '../../domain/responses/responseQuestions';
import { useAnsweredForm } from './useAnsweredForm';

export interface Respondents {
  respondents: readonly Respondent[];
  questions: readonly ResponseQuestion[];
  maxScore: number | null;
}

export function useRespondents(responses: readonly CompactResponse[]): Respondents {
  const form = useAnsweredForm();
  return useMemo(() => {
    const questions = listResponseQuestions(form, responses);
    return {
      respondents: listRespondents(questions, responses),
      questions,
      maxScore: getMaxScore(form),
    };
  }, [form, responses]);
}
