import { MAX_INVITATION_COUNT, parseEmailList } from '../../../src/domain/sharing/parseEmailList';

it.each([
  ['case, spaces and a trailing separator', ' A@Example.com; b@example.com, '],
  ['spaces as separators', 'a@example.com b@example.com'],
  ['line breaks, tabs and empty lines', 'a@example.com\t\r\n\r\nb@example.com\n'],
  ['duplicates', 'a@example.com, b@example.com, A@EXAMPLE.COM'],
  ['display names', 'Head Teacher <a@example.com>, Office<b@example.com>'],
  ['display names whose line break became a space', 'Head <a@example.com> Office <b@example.com>'],
  ['a bare address before a display name', 'a@example.com Front Office < b@example.com >'],
  [
    'quoted names with separators',
    '"Teacher, Head" <a@example.com>; “Office; Front” <b@example.com>',
  ],
  ['a quoted name that is an address', '"old@example.com" <a@example.com>, b@example.com'],
  ['mailto links', 'mailto:a@example.com?subject=Hi <MAILTO:b@example.com>'],
  ['quotes, brackets and a full stop', '"a@example.com", (b@example.com).'],
  ['invisible marks and non-breaking spaces', '\u202aa@example.com\u202c\u00a0b@example.com\u200b'],
  ['full-width separators', 'a@example.com，b@example.com；'],
])('accepts %s', (_description, text) => {
  expect(parseEmailList(text)).toEqual({
    status: 'valid',
    emails: ['a@example.com', 'b@example.com'],
  });
});

it('keeps a tag, and reads a typographic apostrophe as a straight one', () => {
  expect(parseEmailList('head’s.office+forms@mail.example.com')).toEqual({
    status: 'valid',
    emails: ["head's.office+forms@mail.example.com"],
  });
});

it.each([
  'office',
  'b@example',
  'b@@example.com',
  'b..c@example.com',
  '@example.com',
  '<>',
  '<b@example.com',
])('names the malformed address %s', (text) => {
  expect(parseEmailList(`a@example.com, ${text}`)).toEqual({ status: 'malformed', text });
});

it('does not invite the second half of an address that contains a space', () => {
  expect(parseEmailList('front office@example.com')).toEqual({
    status: 'malformed',
    text: 'front',
  });
});

it.each(['', ' ;, \n'])('reports %j as empty', (text) => {
  expect(parseEmailList(text)).toEqual({ status: 'empty' });
});

it('refuses more addresses than the limit', () => {
  const emails = Array.from(
    { length: MAX_INVITATION_COUNT + 1 },
    (_, index) => `guest${index}@example.com`,
  );

  expect(parseEmailList(emails.join())).toEqual({ status: 'tooMany' });
  expect(parseEmailList(emails.slice(1).join()).status).toBe('valid');
});
