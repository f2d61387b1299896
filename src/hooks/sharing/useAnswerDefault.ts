import { useMutation } from '@tanstack/react-query';

import { useFormLocalId } from '../../context/FormContext';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { replaceAnswerDefault } from '../../db/answerDefaultsRepository';
import { getQuestions } from '../../domain/forms/questions';
import { getAnswerDefault } from '../../domain/sharing/answerDefaults';
import { useFormState } from '../forms/useFormState';
import { useAnswerDefaults } from './useAnswerDefaults';

type AnswerDefaultState = [value: string | null, setValue: (value: string | null) => void];

/** The value that prefills a question in the responder link: `YYYY-MM-DD` or `HH:MM`. */
export function useAnswerDefault(questionId: string): AnswerDefaultState {
  const { database } = useServices();
  const { showError } = useOverlays();
  const localId = useFormLocalId();
  const { data: defaults = {}, refetch } = useAnswerDefaults();
  const question = useFormState(({ form }) =>
    form.items.flatMap(getQuestions).find((candidate) => candidate.questionId === questionId),
  );
  const mutation = useMutation({
    mutationKey: ['answerDefault', localId, questionId],
    mutationFn: (value: string | null) =>
      database.runTransaction((connection) =>
        replaceAnswerDefault(connection, localId, questionId, value),
      ),
    onSuccess: () => refetch(),
    onError: showError,
  });

  const storedValue = question ? getAnswerDefault(question, defaults) : null;
  return [mutation.isPending ? mutation.variables : storedValue, (value) => mutation.mutate(value)];
}
