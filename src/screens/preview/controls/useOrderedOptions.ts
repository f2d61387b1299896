import { partition, shuffle } from 'es-toolkit';
import { useMemo } from 'react';

import type { ChoiceOption, ChoiceQuestion } from '../../../domain/forms/types';

/** Shuffles the options if the question asks for it. "Other" stays last. */
export function useOrderedOptions(choices: ChoiceQuestion): ChoiceOption[] {
  return useMemo(() => {
    const [namedOptions, otherOptions] = partition(choices.options, (option) => !option.isOther);
    return choices.shuffle ? [...shuffle(namedOptions), ...otherOptions] : choices.options;
  }, [choices]);
}
