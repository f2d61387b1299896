import { countCharacters, normalizeLine } from '../text';
import { MAX_FORM_TITLE_LENGTH } from './limits';

export type FormTitleError = 'empty' | 'tooLong';

/** Validates `text` as it will be stored, that is, after `normalizeLine`. */
export function validateFormTitle(text: string): FormTitleError | null {
  const characterCount = countCharacters(normalizeLine(text));
  if (characterCount === 0) {
    return 'empty';
  }
  return characterCount > MAX_FORM_TITLE_LENGTH ? 'tooLong' : null;
}
