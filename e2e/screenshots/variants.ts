const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
  { width: 1180, height: 820 },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Each scenario in this directory runs once per size and colour scheme. */
export const SCREENSHOT_PROJECTS = VIEWPORTS.flatMap((viewport) =>
  COLOR_SCHEMES.map((colorScheme) => ({
    name: `${viewport.width}x${viewport.height}-${colorScheme}`,
    testDir: 'e2e/screenshots',
    testMatch: '*.screens.ts',
    timeout: 300_000,
    use: { viewport, colorScheme, contextOptions: { reducedMotion: 'reduce' as const } },
  })),
);
