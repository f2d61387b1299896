import { Appearance } from 'react-native';

import type { Preferences } from '../../db/preferencesRepository';

/** Makes native pickers, share sheets and keyboards follow the app's appearance setting. */
export function setSystemAppearance(appearance: Preferences['appearance']): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
