import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getChoiceIcon } from '../../../../components/formItems/getChoiceIcon';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useOverlays } from '../../../../context/OverlayContext';
import {
  getCorrectAnswers,
  hasFeedback,
  toggleCorrectAnswer,
} from '../../../../domain/forms/itemEdits/gradingEdits';
import { getLabels } from '../../../../domain/forms/itemEdits/labels';
import { getItemType } from '../../../../domain/forms/itemTypes';
import type { Item } from '../../../../domain/forms/types';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { FieldGroup } from '../fields/FieldGroup';
import { useBoxStyles } from '../fields/useBoxStyles';
import { useDeferredRows } from '../useDeferredRows';
import { useItemEditor } from '../useItemEditor';
import { useStableCallback } from '../../useStableCallback';

/** The answer key of a choice question. */
export function CorrectOptions({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation } = useOverlays();
  const editItem = useItemEditor(item);
  const labels = useDeferredRows(getLabels(item, 'options'));
  const correctAnswers = new Set(getCorrectAnswers(item));
  const isCheckbox = getItemType(item) === 'checkbox';
  const keyHint = isCheckbox ? t('inspector.quiz.checkboxHint') : undefined;

  const [toggleAnswer] = useAsyncAction(async (label: string) => {
    const losesFeedback = hasFeedback(item) && !hasFeedback(toggleCorrectAnswer(item, label));
    const isConfirmed =
      !losesFeedback ||
      (await requestConfirmation({
        title: t('inspector.quiz.clearKeyTitle'),
        message: t('inspector.quiz.clearKeyMessage'),
        confirmLabel: t('inspector.quiz.clearKeyConfirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      editItem(toggleCorrectAnswer, label);
    }
  });
  const handleToggle = useStableCallback(toggleAnswer);

  return (
    <FieldGroup
      heading={isCheckbox ? t('inspector.quiz.correctAnswers') : t('inspector.quiz.correctAnswer')}
      hint={correctAnswers.size === 0 ? t('inspector.quiz.noKeyHint') : keyHint}
    >
      {labels.map((label) => (
        <OptionToggle
          key={label}
          isCheckbox={isCheckbox}
          label={label}
          isCorrect={correctAnswers.has(label)}
          onToggle={handleToggle}
        />
      ))}
    </FieldGroup>
  );
}

interface OptionToggleProps {
  isCheckbox: boolean;
  label: string;
  isCorrect: boolean;
  onToggle: (label: string) => void;
}

const OptionToggle = memo(function OptionToggle({
  isCheckbox,
  label,
  isCorrect,
  onToggle,
}: OptionToggleProps): ReactElement {
  const { box, correct, fill } = useBoxStyles();
  const icon = getChoiceIcon(isCheckbox ? 'CHECKBOX' : 'RADIO', isCorrect);
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'radio'}
      aria-checked={isCorrect}
      onPress={() => onToggle(label)}
      style={[box, isCorrect && correct]}
    >
      <Icon name={icon} color={isCorrect ? 'success' : undefined} />
      <Text style={fill}>{label}</Text>
    </Touchable>
  );
});
