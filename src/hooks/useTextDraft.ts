import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../context/OverlayContext';
import { useUnmountEffect } from './useUnmountEffect';

export interface TextDraftOptions {
  value: string;
  onSave: (normalizedText: string) => void;
  normalizeText: (text: string) => string;
  getErrorMessage?: (normalizedText: string) => string | undefined;
}

export interface TextDraft {
  /** The raw text while it is being edited, so that normalising never moves the caret. */
  text: string;
  errorMessage: string | undefined;
  isEditing: boolean;
  changeText(text: string): void;
  /** Returns to `value`, and reports an invalid draft in a snackbar. */
  endEditing(): void;
  discardDraft(): void;
}

interface DraftState {
  text: string;
  errorMessage: string | undefined;
  valueBeforeEditing: string;
}

/**
 * Saves valid text on every change. Invalid text restores the value from before the edit, because
 * the last valid text is only a prefix of what the user meant.
 */
export function useTextDraft({
  value,
  onSave,
  normalizeText,
  getErrorMessage,
}: TextDraftOptions): TextDraft {
  const { t } = useTranslation();
  const { showSnackbar } = useOverlays();
  const [draft, setDraft] = useState<DraftState | null>(null);

  function changeText(text: string): void {
    const valueBeforeEditing = draft?.valueBeforeEditing ?? value;
    const normalizedText = normalizeText(text);
    const errorMessage = getErrorMessage?.(normalizedText);
    setDraft({ text, errorMessage, valueBeforeEditing });
    onSave(errorMessage === undefined ? normalizedText : valueBeforeEditing);
  }

  function endEditing(): void {
    if (draft?.errorMessage !== undefined) {
      showSnackbar({ message: t('inspector.notSaved', { reason: draft.errorMessage }) });
    }
    setDraft(null);
  }

  // A focused input gets no blur event when it unmounts.
  useUnmountEffect(endEditing);

  return {
    text: draft?.text ?? value,
    errorMessage: draft?.errorMessage,
    isEditing: draft !== null,
    changeText,
    endEditing,
    discardDraft: () => setDraft(null),
  };
}
