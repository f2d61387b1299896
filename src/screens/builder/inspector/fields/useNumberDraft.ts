import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useOverlays } from '../../../../context/OverlayContext';
import { type IntegerRange, parseInteger } from '../../../../domain/forms/itemEdits/integerRange';
import { useUnmountEffect } from '../../../../hooks/useUnmountEffect';

export interface NumberDraftOptions {
  label: string;
  value: number;
  range: IntegerRange;
  onSave: (value: number) => void;
}

interface NumberDraft {
  text: string;
  errorMessage: string | undefined;
  /** The typed number if it is valid, and otherwise `value`. */
  currentValue: number;
  changeText(text: string): void;
  /** Saves the typed number, or returns the error message that it now shows. */
  endEntry(): string | undefined;
  saveValue(value: number): void;
}

/** Validates when entry ends, because the prefixes of an invalid number (1001) are valid (100). */
export function useNumberDraft({ label, value, range, onSave }: NumberDraftOptions): NumberDraft {
  const { t } = useTranslation();
  const { showSnackbar } = useOverlays();
  const [draft, setDraft] = useState<{ text: string; errorMessage?: string } | null>(null);
  const text = draft?.text ?? String(value);
  const parsed = parseInteger(text, range);

  function saveValue(newValue: number): void {
    setDraft(null);
    onSave(newValue);
  }

  function endEntry(): string | undefined {
    if (draft === null) {
      return undefined;
    }
    if (parsed.status === 'valid') {
      saveValue(parsed.value);
      return undefined;
    }
    const errorMessage = t(`inspector.number.${parsed.status}`, { label, ...range });
    setDraft({ text, errorMessage });
    return errorMessage;
  }

  const handleAppStateChange = useEffectEvent(endEntry);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => handleAppStateChange());
    return () => subscription.remove();
  }, []);

  useUnmountEffect(() => {
    const reason = endEntry();
    if (reason !== undefined) {
      showSnackbar({ message: t('inspector.notSaved', { reason }) });
    }
  });

  return {
    text,
    errorMessage: draft?.errorMessage,
    currentValue: parsed.status === 'valid' ? parsed.value : value,
    changeText: (newText) => setDraft({ text: newText }),
    endEntry,
    saveValue,
  };
}
