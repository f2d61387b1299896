import { createContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from '../../context/useRequiredContext';
import type { Question } from '../../domain/forms/types';
import { getAnswer, type PreviewAnswer, type PreviewAnswers } from '../../domain/preview/answers';

export const AnswersContext = createContext<StoreApi<PreviewAnswers> | null>(null);

export function useAnswersStore(): StoreApi<PreviewAnswers> {
  return useRequiredContext(AnswersContext, 'AnswersContext');
}

export function useAnswer(question: Question): [PreviewAnswer, (answer: PreviewAnswer) => void] {
  const store = useAnswersStore();
  return [
    useStore(store, (answers) => getAnswer(answers, question)),
    (answer) => store.setState({ [question.questionId]: answer }),
  ];
}
