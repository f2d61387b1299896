import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeAnswerField } from '../../../../components/formItems/DateTimeAnswerField';
import type { Question } from '../../../../domain/forms/types';
import { useAnswerDefault } from '../../../../hooks/sharing/useAnswerDefault';
import { FieldGroup } from '../fields/FieldGroup';

export function AnswerDefaultField({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const [answer, setAnswer] = useAnswerDefault(question.questionId);
  const mode = question.dateQuestion ? 'date' : 'time';
  const label = t(`inspector.answerDefault.${mode}`);
  return (
    <FieldGroup heading={label} hint={t('inspector.answerDefault.hint')}>
      <DateTimeAnswerField
        mode={mode}
        hasYear={question.dateQuestion?.includeYear}
        label={label}
        placeholder={t('inspector.answerDefault.none')}
        clearLabel={t('inspector.answerDefault.clear')}
        answer={answer}
        onChange={setAnswer}
      />
    </FieldGroup>
  );
}
