import type { LiveCount } from './types';

/** Metro resolves this module to `liveCount.ios.ts` or `liveCount.android.ts`. */
export function createLiveCount(): LiveCount;
