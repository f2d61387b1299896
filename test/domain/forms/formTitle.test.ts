import { validateFormTitle } from '../../../src/domain/forms/formTitle';

it('refuses a title of only white space', () => {
  expect(validateFormTitle(' \n ')).toBe('empty');
});

it('refuses 301 characters', () => {
  expect(validateFormTitle('a'.repeat(301))).toBe('tooLong');
});

it('does not count surrounding spaces', () => {
  expect(validateFormTitle(` ${'a'.repeat(300)} `)).toBeNull();
});

it('counts an emoji as one character', () => {
  expect(validateFormTitle('🎉'.repeat(300))).toBeNull();
});
