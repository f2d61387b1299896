import type { ReactElement } from 'react';

import { UnavailableAnswer } from '../../../components/formItems/UnavailableAnswer';
import type { Item } from '../../../domain/forms/types';
import { getAnswerKey } from '../../../domain/forms/itemEdits/normalizeQuestions';
import { ChoicePreview } from './ChoicePreview';
import { DateTimePreview, TextPreview } from './FieldPreviews';
import { GridPreview } from './GridPreview';
import { RatingPreview, ScalePreview } from './RangePreviews';

/** A static depiction of the control that a responder uses, with the quiz's answer key. */
export function AnswerPreview({ item }: { item: Item }): ReactElement {
  const question = item.questionItem?.question;
  const group = item.questionGroupItem;

  if (group?.grid) {
    return <GridPreview rows={group.questions} columns={group.grid.columns} />;
  }
  if (question?.choiceQuestion) {
    return (
      <ChoicePreview choices={question.choiceQuestion} answerKey={getAnswerKey(question.grading)} />
    );
  }
  if (question?.textQuestion) {
    const isParagraph = question.textQuestion.paragraph ?? false;
    return <TextPreview isParagraph={isParagraph} answerKey={getAnswerKey(question.grading)} />;
  }
  if (question?.scaleQuestion) {
    return <ScalePreview scale={question.scaleQuestion} />;
  }
  if (question?.ratingQuestion) {
    return <RatingPreview rating={question.ratingQuestion} />;
  }
  if (question?.dateQuestion || question?.timeQuestion) {
    return <DateTimePreview question={question} />;
  }
  return <UnavailableAnswer item={item} />;
}
