import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeAnswerField } from '../../../../components/formItems/DateTimeAnswerField';
import type { DateTimeMode } from '../../../../domain/forms/itemEdits/dateTimeAnswers';
import { useAnswerDefault } from '../../../../hooks/sharing/useAnswerDefault';
import { FieldGroup } from '../fields/FieldGroup';

interface AnswerDefaultFieldProps {
  questionId: string;
  mode: DateTimeMode;
}

export function AnswerDefaultField({ questionId, mode }: AnswerDefaultFieldProps): ReactElement {
  const { t } = useTranslation();
  const [answer, setAnswer] = useAnswerDefault(questionId);
  const label = t(`inspector.answerDefault.${mode}`);
  return (
    <FieldGroup heading={label} hint={t('inspector.answerDefault.hint')}>
      <DateTimeAnswerField
        mode={mode}
        label={label}
        placeholder={t('inspector.answerDefault.none')}
        clearLabel={t('inspector.answerDefault.clear')}
        answer={answer}
        onChange={setAnswer}
      />
    </FieldGroup>
  );
}
