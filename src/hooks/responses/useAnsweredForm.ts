import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { Form } from '../../domain/forms/types';
import { useFormState } from '../forms/useFormState';

/**
 * The form that respondents see, which has no unsent edits. It is not updated while the screen is
 * unfocused, so that a sync in the Builder does not summarise every response again.
 */
export function useAnsweredForm(): Form {
  const baseForm = useFormState((state) => state.baseForm);
  const isFocused = useIsFocused();
  const [form, setForm] = useState(baseForm);
  if (isFocused && form !== baseForm) {
    setForm(baseForm);
  }
  return form;
}
