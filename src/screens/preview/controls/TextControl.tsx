import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';

import { TextField } from '../../../components/TextField';
import { EMAIL_QUESTION_ID } from '../../../domain/preview/addEmailQuestion';
import { useAnswer } from '../AnswersContext';
import type { ControlProps } from './controlProps';

export function TextControl({ question, label }: ControlProps): ReactElement {
  const { t } = useTranslation();
  const [answer, setAnswer] = useAnswer(question);

  function getInputProps(): TextInputProps {
    if (question.questionId === EMAIL_QUESTION_ID) {
      return { keyboardType: 'email-address', autoCapitalize: 'none' };
    }
    if (question.timeQuestion) {
      return { keyboardType: 'numbers-and-punctuation', placeholder: t('preview.durationHint') };
    }
    return question.textQuestion?.paragraph ? { multiline: true, style: styles.paragraph } : {};
  }

  return (
    <TextField
      label={label}
      placeholder={t('preview.yourAnswer')}
      value={answer.values[0] ?? ''}
      onChangeText={(text) => setAnswer({ values: [text] })}
      {...getInputProps()}
    />
  );
}

const styles = StyleSheet.create({
  paragraph: { minHeight: 96 },
});
