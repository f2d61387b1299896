import type { ReactElement } from 'react';

import { getItemTitle } from '../../../components/formItems/getItemTitle';
import { UnavailableAnswer } from '../../../components/formItems/UnavailableAnswer';
import type { Item } from '../../../domain/forms/types';
import { ChoiceControl } from './ChoiceControl';
import { DateTimeControl } from './DateTimeControl';
import { DropdownControl } from './DropdownControl';
import { GridControl } from './GridControl';
import { RatingControl, ScaleControl } from './RangeControls';
import { TextControl } from './TextControl';

export function AnswerControl({ item }: { item: Item }): ReactElement {
  const label = getItemTitle(item);
  const question = item.questionItem?.question;
  const group = item.questionGroupItem;

  if (group?.grid) {
    const { columns, shuffleQuestions } = group.grid;
    return <GridControl rows={group.questions} columns={columns} isShuffled={shuffleQuestions} />;
  }
  if (question?.choiceQuestion) {
    const Control = question.choiceQuestion.type === 'DROP_DOWN' ? DropdownControl : ChoiceControl;
    return <Control question={question} label={label} choices={question.choiceQuestion} />;
  }
  if (question?.scaleQuestion) {
    return <ScaleControl question={question} label={label} scale={question.scaleQuestion} />;
  }
  if (question?.ratingQuestion) {
    return <RatingControl question={question} label={label} rating={question.ratingQuestion} />;
  }
  if (question?.textQuestion || question?.timeQuestion?.duration) {
    return <TextControl question={question} label={label} />;
  }
  if (question?.dateQuestion || question?.timeQuestion) {
    return <DateTimeControl question={question} label={label} />;
  }
  return <UnavailableAnswer item={item} />;
}
