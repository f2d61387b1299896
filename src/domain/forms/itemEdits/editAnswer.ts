import { mapQuestions } from '../../ops/mapQuestions';
import type { ChoiceOption, ChoiceQuestion, Item, Question } from '../types';
import { canEditAnswer } from './capabilities';
import { removeLineBreaks } from './labels';
import { getAnswerKey, normalizeQuestions, replaceAnswerKey } from './normalizeQuestions';

/**
 * Every edit of answer settings goes through this function, which makes the result acceptable to
 * Google. A read-only item is returned unchanged.
 */
export function editAnswer(item: Item, mapItem: (item: Item) => Item): Item {
  return canEditAnswer(item) ? normalizeQuestions(removeLabelLineBreaks(mapItem(item))) : item;
}

export function editQuestions(item: Item, mapQuestion: (question: Question) => Question): Item {
  return editAnswer(item, () => mapQuestions(item, mapQuestion));
}

/** Maps a choice question, or the columns of a grid. */
export function mapChoices(item: Item, mapper: (choices: ChoiceQuestion) => ChoiceQuestion): Item {
  const { questionGroupItem } = item;
  if (questionGroupItem?.grid) {
    const grid = { ...questionGroupItem.grid, columns: mapper(questionGroupItem.grid.columns) };
    return { ...item, questionGroupItem: { ...questionGroupItem, grid } };
  }
  return mapQuestions(item, (question) => {
    const { choiceQuestion } = question;
    return choiceQuestion ? { ...question, choiceQuestion: mapper(choiceQuestion) } : question;
  });
}

export function mapOptions(item: Item, mapper: (options: ChoiceOption[]) => ChoiceOption[]): Item {
  return mapChoices(item, (choices) => ({ ...choices, options: mapper(choices.options) }));
}

export function mapAnswerKeys(item: Item, mapValue: (value: string) => string): Item {
  return mapQuestions(item, (question) => {
    const { grading } = question;
    return grading
      ? { ...question, grading: replaceAnswerKey(grading, getAnswerKey(grading).map(mapValue)) }
      : question;
  });
}

/** Google returns labels with line breaks, but rejects them when they are written back. */
function removeLabelLineBreaks(item: Item): Item {
  const itemWithOptions = mapOptions(item, (options) =>
    options.map((option) =>
      option.value ? { ...option, value: removeLineBreaks(option.value) } : option,
    ),
  );
  return mapQuestions(mapAnswerKeys(itemWithOptions, removeLineBreaks), removeQuestionLineBreaks);
}

function removeQuestionLineBreaks(question: Question): Question {
  const { rowQuestion, scaleQuestion } = question;
  if (rowQuestion?.title) {
    const title = removeLineBreaks(rowQuestion.title);
    return { ...question, rowQuestion: { ...rowQuestion, title } };
  }
  if (scaleQuestion) {
    const { lowLabel, highLabel } = scaleQuestion;
    const labels = {
      ...(lowLabel && { lowLabel: removeLineBreaks(lowLabel) }),
      ...(highLabel && { highLabel: removeLineBreaks(highLabel) }),
    };
    return { ...question, scaleQuestion: { ...scaleQuestion, ...labels } };
  }
  return question;
}
