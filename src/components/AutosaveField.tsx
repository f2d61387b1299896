import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeLine, normalizeParagraph, splitLines } from '../domain/text';
import { type TextDraftOptions, useTextDraft } from '../hooks/useTextDraft';
import { TextField, type TextFieldProps } from './TextField';

/** Google documents no limit. This one stops an accidental paste of a whole document. */
const MAX_TEXT_LENGTH = 50_000;

export interface AutosaveFieldProps
  extends
    Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'onSubmitEditing'>,
    Omit<TextDraftOptions, 'normalizeText'> {
  /** A `line` is saved without line breaks, and its Return key ends the entry. */
  kind?: 'line' | 'paragraph';
  /** Called by Return if the text is valid. The keyboard stays open. */
  onNext?: () => void;
  /** Receives text of several lines, in place of `onSave`. */
  onPasteLines?: (lines: string[]) => void;
}

/** Always multiline: it then grows with its text, and phones keep the line breaks of a paste. */
export function AutosaveField({
  kind = 'line',
  value,
  onSave,
  getErrorMessage,
  onNext,
  onPasteLines,
  errorMessage,
  selectTextOnFocus = false,
  ...fieldProps
}: AutosaveFieldProps): ReactElement {
  const { t } = useTranslation();
  const normalizeText = kind === 'line' ? normalizeLine : normalizeParagraph;
  const draft = useTextDraft({ value, onSave, normalizeText, getErrorMessage: validateText });

  function validateText(text: string): string | undefined {
    const lengthError =
      text.length > MAX_TEXT_LENGTH ? t('inspector.tooLong', { max: MAX_TEXT_LENGTH }) : undefined;
    return getErrorMessage?.(text) ?? lengthError;
  }

  function handleChangeText(text: string): void {
    const lines = splitLines(text);
    // A stored value can already have line breaks, which are not a paste.
    const hasNewLines = lines.length > Math.max(1, splitLines(draft.text).length);
    if (onPasteLines && hasNewLines && lines.every((line) => line.length <= MAX_TEXT_LENGTH)) {
      draft.discardDraft();
      onPasteLines(lines);
    } else {
      draft.changeText(text);
    }
  }

  const returnKeyProps: Partial<TextFieldProps> = {
    returnKeyType: onNext ? 'next' : 'done',
    submitBehavior: onNext ? 'submit' : 'blurAndSubmit',
    // react-native-web has no `submitBehavior`, which overrides this prop on iOS and Android.
    blurOnSubmit: true,
    onSubmitEditing: () => draft.errorMessage === undefined && onNext?.(),
  };

  return (
    <TextField
      multiline
      scrollEnabled={false}
      value={draft.text}
      errorMessage={draft.errorMessage ?? errorMessage}
      selectTextOnFocus={selectTextOnFocus && !draft.isEditing}
      onChangeText={handleChangeText}
      onBlur={draft.endEditing}
      {...(kind === 'line' && returnKeyProps)}
      {...fieldProps}
    />
  );
}
