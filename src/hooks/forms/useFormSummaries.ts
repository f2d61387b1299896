import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAccountServices } from '../../context/AccountContext';
import type { FormSummary } from '../../services/forms/types';

/** Updates only while its screen is focused, because every keystroke in a form changes a summary. */
export function useFormSummaries(): readonly FormSummary[] {
  const { listStore } = useAccountServices().forms;
  const [listState, setListState] = useState(listStore.getState);

  useFocusEffect(
    useCallback(() => {
      setListState(listStore.getState());
      return listStore.subscribe((state) => setListState(state));
    }, [listStore]),
  );

  return listState.summaries;
}
