import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import type { RootStackParams } from './routes';

export type RootLinking = LinkingOptions<RootStackParams>;

const PATH_CONFIG: RootLinking['config'] = {
  // A deep link from a cold start still has the Form List to go back to.
  initialRouteName: 'Home',
  screens: {
    Home: { screens: { FormList: '', BrowseDrive: 'drive', Settings: 'settings' } },
    TemplatePicker: 'new',
    Privacy: 'privacy',
    Form: {
      path: 'forms/:localId',
      screens: { Builder: 'build', Responses: 'responses', Share: 'share' },
    },
    Preview: 'forms/:localId/preview',
    Present: 'forms/:localId/present',
    AnswerList: 'forms/:localId/answers/:questionId',
  },
};

/** The launch URL opens once: the system keeps reporting it, and each sign-in mounts a navigator. */
export function createLinking(): RootLinking {
  let isLaunchUrlConsumed = false;
  return {
    prefixes: ['formfold://'],
    config: PATH_CONFIG,
    getInitialURL() {
      if (isLaunchUrlConsumed) {
        return null;
      }
      isLaunchUrlConsumed = true;
      return Linking.getInitialURL();
    },
  };
}
