import { xor } from 'es-toolkit';

import { getAnswerKey } from '../forms/itemEdits/normalizeQuestions';
import { getItemType } from '../forms/itemTypes';
import { getQuestions } from '../forms/questions';
import type { Item, Question } from '../forms/types';
import { getAnswer, listSubmittedValues, type PreviewAnswers } from './answers';

export interface QuestionGrade {
  item: Item;
  question: Question;
  /** `ungraded` has no answer key, so the form's owner marks it. */
  outcome: 'correct' | 'incorrect' | 'ungraded';
  score: number;
  feedback: string | undefined;
}

/** Grades each question of `items` that has points, an answer key or feedback. */
export function gradeAnswers(items: readonly Item[], answers: PreviewAnswers): QuestionGrade[] {
  return items.flatMap((item) =>
    getQuestions(item).flatMap((question) => {
      const { pointValue = 0, whenRight, whenWrong, generalFeedback } = question.grading ?? {};
      const outcome = getOutcome(item, question, answers);
      const isCorrect = outcome === 'correct';
      const feedback = ((isCorrect ? whenRight : whenWrong) ?? generalFeedback)?.text;
      if (outcome === 'ungraded' && pointValue === 0 && !feedback) {
        return [];
      }
      return { item, question, outcome, score: isCorrect ? pointValue : 0, feedback };
    }),
  );
}

function getOutcome(
  item: Item,
  question: Question,
  answers: PreviewAnswers,
): QuestionGrade['outcome'] {
  const answerKey = getAnswerKey(question.grading).map((value) => value.trim());
  if (answerKey.length === 0) {
    return 'ungraded';
  }
  const values = listSubmittedValues(getAnswer(answers, question));
  const itemType = getItemType(item);
  // Checkboxes must match the whole key. Any other answer must match one of its values.
  const isCorrect =
    itemType === 'checkbox' || itemType === 'checkboxGrid'
      ? xor(values, answerKey).length === 0
      : values.some((value) => answerKey.includes(value));
  return isCorrect ? 'correct' : 'incorrect';
}
