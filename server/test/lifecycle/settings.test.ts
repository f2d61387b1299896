import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { parseSettings } from '../../src/config/parseSettings';
import { settingsSchema } from '../../src/config/settings';
import { REQUIRED_SETTINGS } from '../support/requiredSettings';

function parseWith(overrides: Record<string, string | undefined>) {
  return parseSettings(settingsSchema, { ...REQUIRED_SETTINGS, ...overrides });
}

describe('settings', () => {
  it.each(Object.keys(REQUIRED_SETTINGS))('has no default for %s', (name) => {
    expect(() => parseWith({ [name]: undefined })).toThrow(`${name}: not set`);
    expect(() => parseWith({ [name]: ' ' })).toThrow(`${name}: not set`);
  });

  it.each([
    ['SERVER_SECRET', 'short'],
    ['PUBLIC_URL', 'forms.example.com'],
    ['PUBLIC_URL', 'https://example.com/api'],
    ['PORT', 'eighty'],
    ['GOOGLE_TIMEOUT_MS', '15000'],
    ['TRUSTED_PROXIES', 'nginx'],
    ['ANDROID_PACKAGE_NAME', 'com.example.formfold'],
  ])('names %s when it is set to %s alone', (name, value) => {
    expect(() => parseWith({ [name]: value })).toThrow(name);
  });

  it('accepts a pasted URL with spaces and a trailing slash', () => {
    expect(parseWith({ PUBLIC_URL: ' https://Forms.example.com/ ' }).PUBLIC_URL).toBe(
      'https://forms.example.com',
    );
  });

  it('documents every setting', () => {
    const manual = readFileSync(new URL('../../../docs/deploying.md', import.meta.url), 'utf8');

    expect(
      Object.keys(settingsSchema.shape).filter((name) => !manual.includes(`\`${name}\``)),
    ).toEqual([]);
  });
});
