import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../../components/PickerField';
import type { ChoiceQuestion } from '../../../domain/forms/types';
import { useAnswer } from '../AnswersContext';
import type { ControlProps } from './controlProps';
import { useOrderedOptions } from './useOrderedOptions';

export function DropdownControl({
  question,
  label,
  choices,
}: ControlProps & { choices: ChoiceQuestion }): ReactElement {
  const { t } = useTranslation();
  const [answer, setAnswer] = useAnswer(question);
  const options = useOrderedOptions(choices).map(({ value = '' }) => ({ value, label: value }));
  return (
    <PickerField
      label={label}
      choices={[{ value: '', label: t('preview.choose') }, ...options]}
      selectedValue={answer.values[0] ?? ''}
      onSelect={(value) => setAnswer({ values: [value] })}
    />
  );
}
