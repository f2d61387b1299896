import { getErrorCode } from '../lib/getErrorCode';
import { i18n } from '.';

/** Describes `error` in the user's words. A known code is translated with `errors.<code>`. */
export function getErrorMessage(error: unknown): string {
  return i18n.t(`errors.${getErrorCode(error)}`);
}
