import { omit } from 'es-toolkit';

import type { Form, Item, Question } from '../forms/types';
import { appendItems, chainEdits, insertItem, updateInfo, updateSettings } from './edits';
import { isSameValue } from './fieldChanges';
import { getEditableInfo, getEditableSettings } from './formContent';
import type { FormEdit } from './types';

export interface FormContentCopy {
  /** Rebuilds the content in an empty form. */
  edit: FormEdit;
  incompleteItemCount: number;
}

/** The API cannot create a file upload, grade a grid row or reuse an image that Google holds. */
export function copyFormContent(form: Form): FormContentCopy {
  const copies = form.items.map(toCreatableItem);
  const items = copies.filter((item) => item !== null);
  return {
    edit: chainEdits(
      updateInfo({ description: getEditableInfo(form).description }),
      updateSettings(getEditableSettings(form)),
      // Sections come first, because a branch needs its target to exist.
      appendItems(items.filter((item) => item.pageBreakItem)),
      ...items.map((item, index) => insertItem(item, items[index - 1]?.itemId ?? null)),
    ),
    incompleteItemCount: form.items.filter((item, index) => !isSameValue(item, copies[index]))
      .length,
  };
}

function toCreatableItem(item: Item): Item | null {
  const { questionItem, questionGroupItem, imageItem } = item;
  if (questionItem) {
    const { question } = questionItem;
    return question.fileUploadQuestion
      ? null
      : { ...item, questionItem: { question: omitOptionImages(question) } };
  }
  if (questionGroupItem) {
    const questions = questionGroupItem.questions.map((row) => omit(row, ['grading']));
    return { ...item, questionGroupItem: { questions, grid: questionGroupItem.grid } };
  }
  return imageItem && imageItem.image.sourceUri === undefined ? null : item;
}

function omitOptionImages(question: Question): Question {
  const { choiceQuestion } = question;
  if (!choiceQuestion) {
    return question;
  }
  const options = choiceQuestion.options.map((option) => omit(option, ['image']));
  return { ...question, choiceQuestion: { ...choiceQuestion, options } };
}
