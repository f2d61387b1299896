import { PREVIEW_URL } from '../support/servers';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
  { width: 1180, height: 820 },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const LARGE_TEXT_STATE = {
  cookies: [],
  origins: [{ origin: PREVIEW_URL, localStorage: [{ name: 'fontScale', value: '2' }] }],
};

function buildProject(name: string, options: object) {
  return {
    name,
    testDir: 'e2e/screenshots',
    testMatch: '*.screens.ts',
    timeout: 300_000,
    use: { ...options, contextOptions: { reducedMotion: 'reduce' as const } },
  };
}

/** Each scenario in this directory runs once per size and colour scheme, and once at 200% text. */
export const SCREENSHOT_PROJECTS = [
  ...VIEWPORTS.flatMap((viewport) =>
    COLOR_SCHEMES.map((colorScheme) =>
      buildProject(`${viewport.width}x${viewport.height}-${colorScheme}`, {
        viewport,
        colorScheme,
      }),
    ),
  ),
  buildProject('390x844-large-text-light', { storageState: LARGE_TEXT_STATE }),
];
