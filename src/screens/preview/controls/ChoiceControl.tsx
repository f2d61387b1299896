import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getChoiceIcon } from '../../../components/formItems/getChoiceIcon';
import { ItemImage } from '../../../components/formItems/ItemImage';
import { TextField } from '../../../components/TextField';
import { SPACING } from '../../../config/layout';
import type { ChoiceQuestion } from '../../../domain/forms/types';
import { isOptionChosen, toggleOption } from '../../../domain/preview/answers';
import { useAnswer } from '../AnswersContext';
import { ChoiceButton } from './ChoiceButton';
import type { ControlProps } from './controlProps';
import { useOrderedOptions } from './useOrderedOptions';

const IMAGE_SIZE = 112;

interface ChoiceControlProps extends ControlProps {
  choices: ChoiceQuestion;
  /** Lays the options out side by side. */
  isCompact?: boolean;
}

export function ChoiceControl({
  question,
  label,
  choices,
  isCompact = false,
}: ChoiceControlProps): ReactElement {
  const { t } = useTranslation();
  const [answer, setAnswer] = useAnswer(question);
  const options = useOrderedOptions(choices);
  const isMultiSelect = choices.type === 'CHECKBOX';

  return (
    <>
      <View
        role={isMultiSelect ? 'group' : 'radiogroup'}
        aria-label={label}
        style={[styles.options, isCompact && styles.compactOptions]}
      >
        {options.map((option, index) => {
          const isChecked = isOptionChosen(answer, option);
          return (
            <ChoiceButton
              key={index}
              role={isMultiSelect ? 'checkbox' : 'radio'}
              icon={getChoiceIcon(choices.type, isChecked)}
              label={option.isOther ? t('common.other') : (option.value ?? '')}
              isChecked={isChecked}
              onPress={() => setAnswer(toggleOption(answer, option, choices.type))}
            >
              {option.image && <ItemImage image={option.image} thumbnailSize={IMAGE_SIZE} />}
            </ChoiceButton>
          );
        })}
      </View>
      {answer.otherText !== undefined && (
        <TextField
          label={t('preview.otherAnswer')}
          value={answer.otherText}
          onChangeText={(otherText) => setAnswer({ ...answer, otherText })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  compactOptions: { flexDirection: 'row', flexWrap: 'wrap' },
});
