import { useCallback } from 'react';

import { useAccountServices } from '../../context/AccountContext';
import { useFormLocalId } from '../../context/FormContext';
import type { FormEdit } from '../../domain/ops/types';

/** The returned function edits the open form, and rejects with `StorageError` if the write fails. */
export function useEditForm(): (edit: FormEdit) => Promise<void> {
  const { forms } = useAccountServices();
  const localId = useFormLocalId();
  return useCallback((edit) => forms.editForm(localId, edit), [forms, localId]);
}
