import { uniq } from 'es-toolkit';

import { splitLines } from '../text';

export const MAX_INVITATION_COUNT = 50;

type EmailListResult =
  | { status: 'valid'; emails: string[] }
  | { status: 'malformed'; text: string }
  | { status: 'empty' | 'tooMany' };

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^([\w'+-]+\.)*[\w'+-]*[\w+-]@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/;
/** Zero-width and direction marks, which address books copy along with an address. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Removed first, because it may contain separators. */
const QUOTED_DISPLAY_NAME = /["“][^"“”<>]*["”]\s*(?=<)/g;
const SEPARATOR = /[,;，；、]/;

/** Parses typed or pasted recipients into distinct lower-case addresses. */
export function parseEmailList(text: string): EmailListResult {
  const cleanText = text.replace(INVISIBLE_CHARACTERS, '').replace(QUOTED_DISPLAY_NAME, ' ');
  const tokens = splitLines(cleanText)
    .flatMap((line) => line.replace(/>/g, '>,').split(SEPARATOR))
    .flatMap(listAddressTokens);

  const malformedToken = tokens.find((token) => !isValidEmail(normalizeEmail(token)));
  if (malformedToken !== undefined) {
    return { status: 'malformed', text: malformedToken.slice(0, MAX_EMAIL_LENGTH) };
  }
  const emails = uniq(tokens.map(normalizeEmail));
  if (emails.length === 0) {
    return { status: 'empty' };
  }
  return emails.length > MAX_INVITATION_COUNT ? { status: 'tooMany' } : { status: 'valid', emails };
}

/** In `Name <address>`, the words of the name are dropped. Any other word must be an address. */
function listAddressTokens(recipient: string): string[] {
  const bracketIndex = recipient.lastIndexOf('<');
  if (bracketIndex === -1 || !recipient.endsWith('>')) {
    return splitWords(recipient);
  }
  const precedingWords = splitWords(recipient.slice(0, bracketIndex));
  const address = recipient.slice(bracketIndex + 1, -1).trim() || recipient.trim();
  return [...precedingWords.filter((word) => word.includes('@')), address];
}

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter((word) => word !== '' && word !== '.');
}

function normalizeEmail(token: string): string {
  return token
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/^["'“([]|["'”)\]]?\.?$/g, '')
    .replace(/^mailto:([^?]*).*/, '$1');
}

function isValidEmail(email: string): boolean {
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}
