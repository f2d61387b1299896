import type { Question } from '../../../src/domain/forms/types';
import { listResponseQuestions } from '../../../src/domain/responses/responseQuestions';
import { formatClockTime } from '../../../src/i18n/format';
import { formatAnswer } from '../../../src/screens/responses/formatAnswer';
import { buildForm, buildQuestionItem } from '../../support/formBuilders';

const CLOCK_TIME = formatClockTime(new Date(2024, 0, 15, 14, 5).getTime());

it.each<[Partial<Question>, string, string]>([
  [{ dateQuestion: {} }, '2024-01-15', '15 January 2024'],
  [{ dateQuestion: {} }, '02-29', '29 February'],
  [{ dateQuestion: {} }, '2024-01-15 14:05', `15 January 2024, ${CLOCK_TIME}`],
  [{ dateQuestion: {} }, 'next Monday', 'next Monday'],
  [{ dateQuestion: {} }, '2024-13-45', '2024-13-45'],
  [{ timeQuestion: {} }, '14:05', CLOCK_TIME],
  [{ timeQuestion: { duration: true } }, '14:05', '14:05'],
  [{ scaleQuestion: { high: 5 } }, '0', '0 of 5'],
  [{ scaleQuestion: { high: 5 } }, '9', '9'],
  [{ textQuestion: {} }, '\nTwo\nlines \n\n', 'Two\nlines'],
])('shows the %j answer %j as %j', (fields, value, expectedText) => {
  const [question] = listResponseQuestions(buildForm({ items: [buildQuestionItem(fields)] }), []);

  expect(formatAnswer(question, value)).toBe(expectedText);
});
