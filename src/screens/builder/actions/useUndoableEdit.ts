import { useTranslation } from 'react-i18next';

import { useAccountServices } from '../../../context/AccountContext';
import { useFormLocalId } from '../../../context/FormContext';
import { useOverlays } from '../../../context/OverlayContext';
import type { FormEdit } from '../../../domain/ops/types';
import type { UndoableEdit } from '../../../services/forms/types';

/** The returned function applies `edit` and shows `message` with Undo. The queue waits meanwhile. */
export function useUndoableEdit(): (edit: FormEdit, message: string) => void {
  const { t } = useTranslation();
  const { forms } = useAccountServices();
  const localId = useFormLocalId();
  const { showSnackbar, showError } = useOverlays();

  function offerUndo({ undoEdit, confirmEdit }: UndoableEdit, message: string): void {
    showSnackbar({
      message,
      action: { label: t('common.undo'), onPress: () => undoEdit().catch(showError) },
      onDismiss: confirmEdit,
    });
  }

  return (edit, message) => {
    forms
      .editFormWithUndo(localId, edit)
      .then((undoableEdit) => offerUndo(undoableEdit, message))
      .catch(showError);
  };
}
