import type { ReactElement, Ref } from 'react';

import type { Item } from '../../../../domain/forms/types';
import { LabelList, type LabelListHandle } from '../list/LabelList';
import { AnswerDefaultField } from './AnswerDefaultField';
import { RatingFields } from './RatingFields';
import { ScaleFields } from './ScaleFields';
import { TimeFields } from './TimeFields';

interface AnswerFieldsProps {
  item: Item;
  firstListRef: Ref<LabelListHandle>;
}

/** The settings that depend on the question's type. */
export function AnswerFields({ item, firstListRef }: AnswerFieldsProps): ReactElement {
  const question = item.questionItem?.question;
  if (!question) {
    return (
      <>
        <LabelList ref={firstListRef} item={item} listName="rows" />
        <LabelList item={item} listName="columns" />
      </>
    );
  }
  return (
    <>
      {question.choiceQuestion && <LabelList ref={firstListRef} item={item} listName="options" />}
      {question.scaleQuestion && <ScaleFields item={item} scale={question.scaleQuestion} />}
      {question.ratingQuestion && <RatingFields item={item} rating={question.ratingQuestion} />}
      {question.dateQuestion && <AnswerDefaultField question={question} />}
      {question.timeQuestion && <TimeFields item={item} question={question} />}
    </>
  );
}
