import fc from 'fast-check';

import { buildFileName } from '../../src/domain/fileName';
import { buildCsvFileName } from '../../src/domain/responses/buildCsv';

const EXPORTED_AT = new Date(2027, 0, 8, 23, 59).getTime();

it.each([
  ['Unit 3', 'Unit 3'],
  ['Quiz 3/4', 'Quiz 3-4'],
  ['Unit 3: Cells?', 'Unit 3 - Cells'],
  ['../../secrets', 'secrets'],
  ['Two\nlines\t here ', 'Two lines here'],
  ['con.txt', 'con-txt'],
  ['Évaluation 日本語', 'Évaluation 日本語'],
  ['Cut \udf89\udf89off\ud83c', 'Cut off'],
  ['Quiz [Y7]', 'Quiz -Y7'],
  ['???', 'Form'],
  [undefined, 'Form'],
])('names the export of %j after %j and the local date', (title, expectedPrefix) => {
  expect(buildCsvFileName(title, EXPORTED_AT)).toBe(`${expectedPrefix}-responses-2027-01-08.csv`);
});

it('shortens a title of 300 emoji to whole emoji within 255 bytes', () => {
  expect(buildCsvFileName('🎉'.repeat(300), EXPORTED_AT)).toBe(
    `${'🎉'.repeat(57)}-responses-2027-01-08.csv`,
  );
});

it('builds a valid name from any title', () => {
  const unit = fc.constantFrom(...'a .:/\\*?"<>|%#[]{}^`\0\né한🎉', '\ud83c', '\udf89', '\u202e');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 400, size: 'max' }), (title) => {
      const fileName = buildFileName(title, '.csv');

      expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThanOrEqual(255);
      expect(fileName).toMatch(/^(?![ .])(Form|[a .é한🎉-]+)\.csv$/u);
    }),
  );
});
