import type { AppDependencies } from '../appDependencies';
import type { GoogleCredentials } from './googleCredentials';
import type { SessionStore } from './sessionStore';

export interface SessionDependencies extends AppDependencies {
  sessionStore: SessionStore;
  credentials: GoogleCredentials;
  /** Deletes the session with its registrations and watches. */
  endSession: (sessionId: string) => Promise<void>;
}
