import type { Form } from '../../domain/forms/types';
import { useFormState } from './useFormState';

/** The open form with its pending ops applied. */
export function useForm(): Form {
  return useFormState((state) => state.form);
}
