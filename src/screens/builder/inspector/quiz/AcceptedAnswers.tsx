import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { AutosaveField } from '../../../../components/AutosaveField';
import { Icon } from '../../../../components/Icon';
import {
  getCorrectAnswers,
  replaceCorrectAnswer,
} from '../../../../domain/forms/itemEdits/gradingEdits';
import { validateLabel } from '../../../../domain/forms/itemEdits/labels';
import type { Item } from '../../../../domain/forms/types';
import { FieldGroup } from '../fields/FieldGroup';
import { RemoveButton } from '../list/RemoveButton';
import { useDeferredRows } from '../useDeferredRows';
import { useItemEditor } from '../useItemEditor';

/** The answer key of a short text question. Typing in the last, empty field adds an answer. */
export function AcceptedAnswers({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const editItem = useItemEditor(item);
  const emptyFieldRef = useRef<TextInput>(null);
  // Fields are keyed by index, so a removal remounts them to discard a draft that has shifted.
  const [removalCount, setRemovalCount] = useState(0);
  const answers = getCorrectAnswers(item);
  const fieldValues = useDeferredRows([...answers, '']);

  function getErrorMessage(index: number, text: string): string | undefined {
    const isRemovingLastAnswer = text === '' && index >= answers.length - 1;
    const error = isRemovingLastAnswer ? null : validateLabel(answers, index, text);
    return error ? t(`inspector.quiz.answerError.${error}`) : undefined;
  }

  function removeAnswer(index: number): void {
    editItem(replaceCorrectAnswer, index, []);
    setRemovalCount(removalCount + 1);
  }

  return (
    <FieldGroup
      key={removalCount}
      heading={t('inspector.quiz.acceptedAnswers')}
      hint={t('inspector.quiz.acceptedAnswersHint')}
    >
      {fieldValues.map((answer, index) => (
        <AutosaveField
          key={index}
          ref={answer ? undefined : emptyFieldRef}
          label={t('inspector.quiz.acceptedAnswer', { number: index + 1 })}
          placeholder={t('inspector.quiz.addAcceptedAnswer')}
          value={answer}
          autoCapitalize="none"
          autoCorrect={false}
          getErrorMessage={(text) => getErrorMessage(index, text)}
          onSave={(text) => editItem(replaceCorrectAnswer, index, [text])}
          onPasteLines={(lines) => editItem(replaceCorrectAnswer, index, lines)}
          onNext={() => (answer ? emptyFieldRef.current?.focus() : emptyFieldRef.current?.blur())}
          leading={
            <View style={styles.icon}>
              {answer ? <Icon name="checkmark-circle" color="success" /> : <Icon name="add" />}
            </View>
          }
          trailing={
            answer !== '' && <RemoveButton label={answer} onPress={() => removeAnswer(index)} />
          }
          style={styles.input}
        />
      ))}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: 14 },
  input: { paddingHorizontal: 10 },
});
