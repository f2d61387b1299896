import type { Logger } from 'pino';

import type { Clock } from './clock';
import type { Settings } from './config/settings';
import type { CountConfig } from './counts/countConfig';
import type { Database } from './db/openDatabase';
import type { GoogleEndpoints } from './google/googleEndpoints';

export interface AppDependencies {
  settings: Settings;
  countConfig: CountConfig;
  database: Database;
  logger: Logger;
  clock: Clock;
  googleEndpoints: GoogleEndpoints;
}
