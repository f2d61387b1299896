import {
  createSearchMatcher,
  normalizeLine,
  normalizeParagraph,
  splitLines,
} from '../../src/domain/text';

describe('splitLines', () => {
  it.each([
    ['LF', 'Red\nGreen'],
    ['CRLF', 'Red\r\nGreen\r\n'],
    ['CR', 'Red\rGreen'],
    ['a word processor’s soft break', 'Red\vGreen'],
    ['a Unicode line separator', 'Red\u2028Green'],
    ['blank lines and padding', '\n  Red \n\n\t Green\u00a0\n'],
    ['a byte order mark', '\ufeffRed\nGreen'],
  ])('gives the same lines for text with %s', (_variant, text) => {
    expect(splitLines(text)).toEqual(['Red', 'Green']);
  });
});

describe('normalizeLine', () => {
  it('joins pasted lines with one space', () => {
    expect(normalizeLine(' Unit 3:\r\n\r\nCells ')).toBe('Unit 3: Cells');
  });

  it('replaces the tab between pasted spreadsheet cells', () => {
    expect(normalizeLine('Unit 3\tCells')).toBe('Unit 3 Cells');
  });
});

describe('normalizeParagraph', () => {
  it('keeps inner blank lines and trims the ends', () => {
    expect(normalizeParagraph('\r\nFirst\r\n\r\nSecond \n')).toBe('First\n\nSecond');
  });
});

describe('createSearchMatcher', () => {
  it.each(['year', '  CAFE  ', "7's", '7’s', 'trip year'])('matches the query "%s"', (query) => {
    expect(createSearchMatcher(query)('Year 7’s café trip')).toBe(true);
  });

  it('requires every word of the query', () => {
    expect(createSearchMatcher('year 8')('Year 7’s café trip')).toBe(false);
  });

  it('treats pattern characters as text', () => {
    expect(createSearchMatcher('.*')('Unit 3')).toBe(false);
  });
});
