import { toCompactResponse } from '../../../src/domain/responses/compactResponse';
import {
  findCurrentRespondent,
  listRespondents,
  searchRespondents,
  sortRespondents,
} from '../../../src/domain/responses/respondents';
import { listResponseQuestions } from '../../../src/domain/responses/responseQuestions';
import { buildForm, buildTextItem } from '../../support/formBuilders';
import { buildResponse } from '../../support/responseBuilders';

const QUESTIONS = listResponseQuestions(
  buildForm({
    items: [
      buildTextItem({ questionId: 'essay', paragraph: true }),
      buildTextItem({ questionId: 'name' }),
    ],
  }),
  [],
);
const RESPONSES = [
  buildResponse(1, { essay: 'Long text', name: ' Élève 10 ' }, { totalScore: 5 }),
  buildResponse(2, { essay: 'Long text' }, { totalScore: 9 }),
  buildResponse(3, { name: 'Student 3' }, { respondentEmail: 'guest@example.com' }),
  buildResponse(4, { name: 'élève 9' }, { totalScore: 1 }),
].map(toCompactResponse);
const RESPONDENTS = listRespondents(QUESTIONS, RESPONSES);

it('names a respondent by e-mail, or else by the first short-text answer', () => {
  expect(RESPONDENTS.map(({ name }) => name)).toEqual([
    'Élève 10',
    null,
    'guest@example.com',
    'élève 9',
  ]);
});

it.each([
  ['time', [3, 2, 1, 0]],
  ['name', [3, 0, 2, 1]],
  ['score', [1, 0, 3, 2]],
] as const)('sorts by %s', (order, expectedIndexes) => {
  expect(sortRespondents(RESPONDENTS, order).map(({ index }) => index)).toEqual(expectedIndexes);
});

it.each([
  ['  ELEVE ', [0, 3]],
  ['student', [2]],
  ['response 2', [1]],
  [' ', [0, 1, 2, 3]],
])('searches for %j', (query, expectedIndexes) => {
  const matches = searchRespondents(RESPONDENTS, query, ({ index }) => `Response ${index + 1}`);

  expect(matches.map(({ index }) => index)).toEqual(expectedIndexes);
});

it('follows the selected response when an earlier one is deleted', () => {
  const current = findCurrentRespondent(
    listRespondents(QUESTIONS, RESPONSES.slice(1)),
    RESPONDENTS[2],
  );

  expect(current).toMatchObject({ index: 1, response: RESPONSES[2] });
});

it('selects the last response when the selected one and all later ones are deleted', () => {
  const current = findCurrentRespondent(
    listRespondents(QUESTIONS, RESPONSES.slice(0, 2)),
    RESPONDENTS[2],
  );

  expect(current?.response).toBe(RESPONSES[1]);
});
