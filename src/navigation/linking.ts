import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParams } from './routes';

export const LINKING: LinkingOptions<RootStackParams> = {
  prefixes: ['formfold://'],
  config: {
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
  },
};
