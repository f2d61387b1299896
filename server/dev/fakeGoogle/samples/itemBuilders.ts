import type { ChoiceQuestion, Grading, Item, Option, Question } from '../forms/formSchemas';

export function buildChoices(
  type: ChoiceQuestion['type'],
  options: (string | Option)[],
): ChoiceQuestion {
  return {
    type,
    options: options.map((option) => (typeof option === 'string' ? { value: option } : option)),
  };
}

export function buildGrading(pointValue: number, correctValues: string[]): Grading {
  return { pointValue, correctAnswers: { answers: correctValues.map((value) => ({ value })) } };
}

export function buildQuestionItem(title: string, question: Question): Item {
  return { title, questionItem: { question } };
}

export function buildGridItem(title: string, rowTitles: string[], columns: ChoiceQuestion): Item {
  const questions = rowTitles.map((rowTitle) => ({ rowQuestion: { title: rowTitle } }));
  return { title, questionGroupItem: { questions, grid: { columns } } };
}
