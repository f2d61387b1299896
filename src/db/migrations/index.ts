import { CREATE_PREFERENCES } from './001-preferences';
import { CREATE_FORMS } from './002-forms';
import { CREATE_RESPONSES } from './003-responses';
import { CREATE_ALERTS } from './004-alerts';
import { CREATE_SHARING } from './005-sharing';

/**
 * `PRAGMA user_version` holds the number of applied migrations. Append only: a released migration
 * is never edited or reordered.
 */
export const MIGRATIONS: readonly string[] = [
  CREATE_PREFERENCES,
  CREATE_FORMS,
  CREATE_RESPONSES,
  CREATE_ALERTS,
  CREATE_SHARING,
];
