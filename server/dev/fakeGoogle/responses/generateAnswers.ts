import { getChoices, listQuestions, listSelectableValues } from '../forms/formQueries';
import type { Item, Question } from '../forms/formSchemas';
import { getNextSectionIndex, splitSections } from '../forms/sections';
import { generateInteger, pickElement, type Random } from '../seededRandom';
import type { AnswerValues } from './responseSchemas';

export type GenerateValues = (item: Item, question: Question) => string[];

function generateTwoDigits(random: Random, minimum: number, maximum: number): string {
  return String(generateInteger(random, minimum, maximum)).padStart(2, '0');
}

function generateTime(random: Random): string {
  return `${generateTwoDigits(random, 8, 17)}:${pickElement(random, ['00', '15', '30', '45'])}`;
}

/** Returns a valid, uniformly random answer to `question`. */
export function generateRandomValues(random: Random, item: Item, question: Question): string[] {
  const selectableValues = listSelectableValues(item);
  if (selectableValues.length > 0) {
    const selectedValue = pickElement(random, selectableValues);
    const isCheckbox = getChoices(item)?.type === 'CHECKBOX';
    return selectableValues.filter(
      (value) => value === selectedValue || (isCheckbox && random() < 0.3),
    );
  }
  if (question.dateQuestion) {
    const year = question.dateQuestion.includeYear ? '2026-' : '';
    const time = question.dateQuestion.includeTime ? ` ${generateTime(random)}` : '';
    return [
      `${year}${generateTwoDigits(random, 1, 12)}-${generateTwoDigits(random, 1, 28)}${time}`,
    ];
  }
  if (question.timeQuestion) {
    return [generateTime(random)];
  }
  const answerNumber = generateInteger(random, 1, 9_999);
  return [question.fileUploadQuestion ? `upload-${answerNumber}.pdf` : `Answer ${answerNumber}`];
}

/** Answers the sections that a respondent would visit. A backward branch is not followed. */
export function generateAnswers(items: Item[], generateValues: GenerateValues): AnswerValues {
  const sections = splitSections(items);
  const answers: AnswerValues = {};
  let sectionIndex = 0;
  while (sectionIndex < sections.length) {
    for (const item of sections[sectionIndex]?.items ?? []) {
      for (const question of listQuestions(item)) {
        answers[question.questionId ?? ''] = generateValues(item, question);
      }
    }
    sectionIndex = Math.max(sectionIndex + 1, getNextSectionIndex(sections, sectionIndex, answers));
  }
  return answers;
}
