import { getItemType } from '../forms/itemTypes';
import { getQuestions } from '../forms/questions';
import type { ChoiceOption, ChoiceQuestion, Item, Question } from '../forms/types';

export interface PreviewAnswer {
  /** Chosen options, or one typed value. A date with a time has one value for each. */
  values: readonly string[];
  /** Defined while "Other" is chosen. */
  otherText?: string;
}

/** Keyed by `questionId`. */
export type PreviewAnswers = Readonly<Record<string, PreviewAnswer>>;

const EMPTY_ANSWER: PreviewAnswer = { values: [] };

export function getAnswer(answers: PreviewAnswers, question: Question): PreviewAnswer {
  return answers[question.questionId] ?? EMPTY_ANSWER;
}

/** The values that a response would hold: trimmed, and without blanks. */
export function listSubmittedValues({ values, otherText = '' }: PreviewAnswer): string[] {
  return [...values, otherText].map((value) => value.trim()).filter((value) => value !== '');
}

export function isOptionChosen(answer: PreviewAnswer, option: ChoiceOption): boolean {
  return option.isOther
    ? answer.otherText !== undefined
    : answer.values.includes(option.value ?? '');
}

/** Choosing the chosen option again clears it, as in Google Forms. */
export function toggleOption(
  answer: PreviewAnswer,
  option: ChoiceOption,
  choiceType: ChoiceQuestion['type'],
): PreviewAnswer {
  const wasChosen = isOptionChosen(answer, option);
  const { values, otherText } = choiceType === 'CHECKBOX' ? answer : EMPTY_ANSWER;
  if (option.isOther) {
    return { values, otherText: wasChosen ? undefined : '' };
  }
  const otherValues = values.filter((value) => value !== option.value);
  return { values: wasChosen ? otherValues : [...otherValues, option.value ?? ''], otherText };
}

export function isAnswerMissing(item: Item, answers: PreviewAnswers): boolean {
  return getQuestions(item).some((question) => {
    const minValueCount = question.dateQuestion?.includeTime ? 2 : 1;
    const valueCount = listSubmittedValues(getAnswer(answers, question)).length;
    return question.required && canAnswer(item) && valueCount < minValueCount;
  });
}

/** The preview has no control for these, so they never block it. */
function canAnswer(item: Item): boolean {
  const itemType = getItemType(item);
  return itemType !== 'fileUpload' && itemType !== 'unsupported';
}
