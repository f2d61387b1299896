import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useFormLocalId } from '../../context/FormContext';
import { useServices } from '../../context/ServicesContext';
import { selectAnswerDefaults } from '../../db/answerDefaultsRepository';
import type { AnswerDefaults } from '../../domain/sharing/answerDefaults';
import { getQueryKey, LOCAL_QUERY_OPTIONS } from './queryKeys';

/** Every stored default of the open form, including those that no longer apply. */
export function useAnswerDefaults(): UseQueryResult<AnswerDefaults> {
  const { database } = useServices();
  const localId = useFormLocalId();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: getQueryKey('answerDefaults', localId),
    queryFn: () => database.runQuery((connection) => selectAnswerDefaults(connection, localId)),
  });
}
