import type { Grading } from '../../src/domain/forms/types';
import { mapQuestions } from '../../src/domain/ops/mapQuestions';
import { buildGridItem } from './formBuilders';

export function buildGrading(answerKey: string[], overrides: Grading = {}): Grading {
  const answers = answerKey.map((value) => ({ value }));
  return { pointValue: 2, correctAnswers: { answers }, ...overrides };
}

/** Columns A and B; the key of both rows is A. */
export function buildGradedGrid() {
  const grid = buildGridItem({ columns: ['A', 'B'] });
  return mapQuestions(grid, (row) => ({ ...row, grading: buildGrading(['A']) }));
}
