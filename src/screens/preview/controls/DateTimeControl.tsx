import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeAnswerField } from '../../../components/formItems/DateTimeAnswerField';
import type { DateTimeMode } from '../../../domain/forms/itemEdits/dateTimeAnswers';
import type { Question } from '../../../domain/forms/types';
import { useAnswer } from '../AnswersContext';
import type { ControlProps } from './controlProps';

export function DateTimeControl({ question, label }: ControlProps): ReactElement {
  const { t } = useTranslation();
  const [answer, setAnswer] = useAnswer(question);
  const modes = listModes(question);

  function setValue(changedIndex: number, value: string | null): void {
    const values = modes.map(
      (_mode, index) => (index === changedIndex ? value : answer.values[index]) ?? '',
    );
    setAnswer({ values });
  }

  return (
    <>
      {modes.map((mode, index) => (
        <DateTimeAnswerField
          key={mode}
          mode={mode}
          hasYear={question.dateQuestion?.includeYear}
          label={label}
          placeholder={t(`preview.${mode}.choose`)}
          clearLabel={t(`preview.${mode}.clear`)}
          answer={answer.values[index] || null}
          onChange={(value) => setValue(index, value)}
        />
      ))}
    </>
  );
}

function listModes({ dateQuestion }: Question): DateTimeMode[] {
  if (!dateQuestion) {
    return ['time'];
  }
  return dateQuestion.includeTime ? ['date', 'time'] : ['date'];
}
