import type { ChoiceQuestion } from '../../domain/forms/types';
import type { IconName } from '../Icon';

export function getChoiceIcon(type: ChoiceQuestion['type'], isChecked: boolean): IconName {
  if (type === 'CHECKBOX') {
    return isChecked ? 'checkbox' : 'square-outline';
  }
  return isChecked ? 'checkmark-circle' : 'ellipse-outline';
}
