import { omit, partition } from 'es-toolkit';

import { isQuizForm } from '../forms/questions';
import type { ChoiceOption, ChoiceQuestion, Form, Grading, Item, Question } from '../forms/types';
import { findItem } from './formContent';
import { mapQuestions } from './mapQuestions';

/** Makes an item's options, branches and grading agree with each other and with `form`. */
export function repairItem(item: Item, form: Form): Item {
  return mapQuestions(item, ({ choiceQuestion, grading, ...otherFields }) => {
    const question: Question = choiceQuestion
      ? { ...otherFields, choiceQuestion: repairChoices(choiceQuestion, form) }
      : otherFields;
    return grading && isQuizForm(form)
      ? { ...question, grading: repairGrading(grading, question) }
      : question;
  });
}

export function listBranchTargetIds(item: Item): string[] {
  const options = item.questionItem?.question.choiceQuestion?.options ?? [];
  return options.flatMap((option) => option.goToSectionId ?? []);
}

/** Points every branch whose section is not in `form` to the next section. */
export function repairBranches(item: Item, form: Form): Item {
  return mapQuestions(item, (question) =>
    question.choiceQuestion
      ? { ...question, choiceQuestion: repairChoices(question.choiceQuestion, form) }
      : question,
  );
}

function repairChoices(choiceQuestion: ChoiceQuestion, form: Form): ChoiceQuestion {
  const { type } = choiceQuestion;
  const [otherOptions, namedOptions] = partition(choiceQuestion.options, (option) =>
    Boolean(option.isOther),
  );
  const options = type === 'DROP_DOWN' ? namedOptions : [...namedOptions, ...otherOptions];
  // Google requires a branch on every option or on none.
  const isBranching =
    type !== 'CHECKBOX' && options.some((option) => option.goToAction ?? option.goToSectionId);
  return {
    ...choiceQuestion,
    options: options.map((option) =>
      isBranching ? repairBranch(option, form) : omitBranch(option),
    ),
  };
}

function repairBranch(option: ChoiceOption, form: Form): ChoiceOption {
  const isValid = option.goToSectionId
    ? findItem(form, option.goToSectionId) !== undefined
    : option.goToAction !== undefined;
  return isValid ? option : { ...omitBranch(option), goToAction: 'NEXT_SECTION' };
}

function omitBranch(option: ChoiceOption): ChoiceOption {
  return omit(option, ['goToAction', 'goToSectionId']);
}

function repairGrading(grading: Grading, question: Question): Grading {
  const answers = (grading.correctAnswers?.answers ?? []).filter(({ value }) =>
    isPossibleAnswer(value, question),
  );
  if (answers.length === 0) {
    return omit(grading, ['correctAnswers', 'whenRight', 'whenWrong']);
  }
  const keyedGrading = { ...grading, correctAnswers: { answers } };
  return question.choiceQuestion
    ? omit(keyedGrading, ['generalFeedback'])
    : omit(keyedGrading, ['whenRight', 'whenWrong']);
}

function isPossibleAnswer(value: string | undefined, question: Question): boolean {
  const { choiceQuestion, textQuestion, rowQuestion } = question;
  if (choiceQuestion) {
    return choiceQuestion.options.some((option) => option.value === value);
  }
  return textQuestion ? !textQuestion.paragraph : rowQuestion !== undefined;
}
