import type { OAuth2ClientOptions } from 'google-auth-library';

export interface GoogleEndpoints {
  formsRootUrl: string;
  driveRootUrl: string;
  /** An endpoint that is left out keeps the client library's default. */
  oauth: NonNullable<OAuth2ClientOptions['endpoints']>;
}

export const GOOGLE_ENDPOINTS: GoogleEndpoints = {
  formsRootUrl: 'https://forms.googleapis.com/',
  driveRootUrl: 'https://www.googleapis.com/',
  oauth: {},
};
