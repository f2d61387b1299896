import type { Database } from '../db/database';
import type { ConnectionStore } from './connectionStore';
import type { DiagnosticsService } from './diagnostics/diagnosticsService';

/** What every service of a signed-in account receives. */
export interface AccountDependencies {
  accountSub: string;
  database: Database;
  connectionStore: ConnectionStore;
  diagnostics: DiagnosticsService;
}
