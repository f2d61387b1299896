import Papa from 'papaparse';

import type { Form, FormResponse } from '../../../src/domain/forms/types';
import { buildCsv } from '../../../src/domain/responses/buildCsv';
import { toCompactResponse } from '../../../src/domain/responses/compactResponse';
import {
  buildChoiceItem,
  buildForm,
  buildGridItem,
  buildQuestionItem,
  buildQuizForm,
  buildSectionItem,
  buildTextItem,
} from '../../support/formBuilders';
import { buildResponse, buildResponses } from '../../support/responseBuilders';

const TEXT_FORM = buildForm({ items: [buildSectionItem(), buildTextItem({ questionId: 'name' })] });

/** The parsed rows, without the Timestamp column. */
function exportCells(form: Form, responses: FormResponse[]) {
  return Papa.parse<string[]>(buildCsv(form, responses), { delimiter: ',' }).data.map((row) =>
    row.slice(1),
  );
}

function exportRawCell(value: string) {
  return buildCsv(TEXT_FORM, buildResponses({ name: value })).replace(/^.*\r\n[^,]*,/, '');
}

it('starts with a byte order mark, and has a line per response after the header', () => {
  const lines = buildCsv(TEXT_FORM, buildResponses({ name: 'A' }, { name: 'B, C' }, {})).split(
    '\r\n',
  );

  expect(lines).toHaveLength(4);
  expect(lines[0]).toBe('\ufeffTimestamp,Name');
});

it('exports a cached response as it exports the downloaded one', () => {
  const upload = { fileUploadAnswers: { answers: [{ fileName: 'essay.pdf' }] } };
  const responses = [
    buildResponse(
      1,
      { name: ['A', 'B'], upload },
      { totalScore: 2, respondentEmail: 'guest@example.com' },
    ),
    buildResponse(2, {}, { answers: undefined }),
  ];
  const form = buildQuizForm({ items: TEXT_FORM.items });

  expect(buildCsv(form, responses.map(toCompactResponse))).toBe(buildCsv(form, responses));
});

it('writes timestamps in local time', () => {
  const lastSubmittedTime = new Date(2024, 0, 5, 7, 8, 9).toISOString().replace('Z', '247Z');

  expect(buildCsv(TEXT_FORM, [buildResponse(1, {}, { lastSubmittedTime })])).toContain(
    '\r\n2024-01-05 07:08:09,',
  );
});

it('orders rows oldest first, whatever the precision of their timestamps', () => {
  const responses = [
    buildResponse(1, { name: 'second' }, { lastSubmittedTime: '2024-01-05T07:08:09.500123Z' }),
    buildResponse(2, { name: 'first' }, { lastSubmittedTime: '2024-01-05T07:08:09Z' }),
  ];

  expect(exportCells(TEXT_FORM, responses)).toEqual([['Name'], ['first'], ['second']]);
});

it.each([
  ['Soup, please', '"Soup, please"'],
  ['Say "hi"', '"Say ""hi"""'],
  ['Two\nlines', '"Two\nlines"'],
  ['日本語 🎉', '日本語 🎉'],
  ['=1+1', "'=1+1"],
  ['+44 20 7946 0000', "'+44 20 7946 0000"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['-5+A1', "'-5+A1"],
  [' =1+1', "' =1+1"],
  ['-5\n=1+1', `"'-5\n=1+1"`],
  ['-5', '-5'],
  ['-0.25', '-0.25'],
])('writes the answer %j as %j', (value, expectedCell) => {
  expect(exportRawCell(value)).toBe(expectedCell);
});

it('guards a formula in a question title', () => {
  const form = buildForm({ items: [buildTextItem({ title: '=1+1' })] });

  expect(exportCells(form, [])).toEqual([["'=1+1"]]);
});

it('has a column per grid row, with empty cells for a skipped grid', () => {
  const form = buildForm({ items: [buildGridItem({ title: 'Rate', rows: ['Food', 'Venue'] })] });
  const responses = buildResponses({ '1100000c': 'Column 1', '1000000c': 'Column 2' }, {});

  expect(exportCells(form, responses)).toEqual([
    ['Rate [Food]', 'Rate [Venue]'],
    ['Column 2', 'Column 1'],
    ['', ''],
  ]);
});

it('has two columns for two questions with the same title', () => {
  const items = ['first', 'second'].map((questionId) =>
    buildTextItem({ title: 'How long?', questionId }),
  );

  expect(
    exportCells(buildForm({ items }), buildResponses({ first: '1 h', second: '2 m' })),
  ).toEqual([
    ['How long?', 'How long?'],
    ['1 h', '2 m'],
  ]);
});

it('joins ticked boxes with a semicolon', () => {
  const form = buildForm({ items: [buildChoiceItem({ type: 'CHECKBOX', questionId: 'boxes' })] });

  expect(exportCells(form, buildResponses({ boxes: ['A', 'B'] }, { boxes: 'A' }))).toEqual([
    ['Choice'],
    ['A; B'],
    ['A'],
  ]);
});

it('exports the text of each "Other" answer', () => {
  const form = buildForm({
    items: [buildChoiceItem({ questionId: 'pet', options: ['Cat', { isOther: true }] })],
  });
  const responses = buildResponses({ pet: 'Fish' }, { pet: 'Newt' }, { pet: 'Hen' });

  expect(exportCells(form, responses).flat()).toEqual(['Choice', 'Fish', 'Newt', 'Hen']);
});

it('writes 0 for a scale answer of 0, and for the score of 0 that Google omits', () => {
  const form = buildQuizForm({
    items: [buildQuestionItem({ questionId: 'scale', scaleQuestion: { high: 5 } })],
  });
  const responses = [buildResponse(1, { scale: '0' }), buildResponse(2, {}, { totalScore: 2.5 })];

  expect(exportCells(form, responses)).toEqual([
    ['Score', 'Question'],
    ['0', '0'],
    ['2.5', ''],
  ]);
});

it('keeps the answers to a deleted question in a trailing column', () => {
  expect(
    exportCells(TEXT_FORM, buildResponses({ '0badf00d': 'Kept', name: 'A' }, { name: 'B' })),
  ).toEqual([
    ['Name', 'Deleted question (0badf00d)'],
    ['A', 'Kept'],
    ['B', ''],
  ]);
});

it('adds a trailing e-mail column when any response has an address', () => {
  const responses = [
    buildResponse(1),
    buildResponse(2, {}, { respondentEmail: 'guest@example.com' }),
  ];

  expect(exportCells(TEXT_FORM, responses)).toEqual([
    ['Name', 'E-mail'],
    ['', ''],
    ['', 'guest@example.com'],
  ]);
});

it('exports uploads by file name', () => {
  const form = buildForm({
    items: [buildQuestionItem({ questionId: 'upload', fileUploadQuestion: {} })],
  });
  const upload = { fileUploadAnswers: { answers: [{ fileName: 'a.pdf' }, { fileName: 'b.png' }] } };

  expect(exportCells(form, buildResponses({ upload }))[1]).toEqual(['a.pdf; b.png']);
});

it('accepts the JSON of Google, which omits empty items and answers', () => {
  const { items: _items, ...form } = buildForm({ info: {} });

  expect(buildCsv(form, [buildResponse(1, {}, { answers: undefined })])).toMatch(
    /^\ufeffTimestamp\r\n[\d :-]{19}$/,
  );
});
