import { findDriveFile } from '../drive/driveFiles';
import { createGoogleClients, type GoogleClients } from '../google/googleClients';
import type { GoogleEndpoints } from '../google/googleEndpoints';
import { callGoogle } from '../google/googleErrors';
import { ApiError } from '../http/apiError';
import type { GoogleGrant } from '../oauth/googleOAuth';

/** Users can untick scopes on Google's consent page. */
export function assertScopesGranted(grant: GoogleGrant, requiredScopes: string[]): void {
  const missingScopes = requiredScopes.filter((scope) => !grant.scopes.includes(scope));
  if (missingScopes.length > 0) {
    throw new ApiError('missing_scope', `Scopes not granted: ${missingScopes.join(', ')}`);
  }
}

async function getDriveUserId(google: GoogleClients): Promise<string | null | undefined> {
  const about = await callGoogle(google.drive.about.get({ fields: 'user(permissionId)' }));
  return about.user?.permissionId;
}

/**
 * A picked file is granted to the app and the user, so the session's own token reaches it and
 * `pickerGrant`, which has only the drive.file scope, is not stored.
 */
export async function assertFilePicked(
  google: GoogleClients,
  endpoints: GoogleEndpoints,
  pickerGrant: GoogleGrant,
  formId: string,
): Promise<void> {
  if ((await findDriveFile(google, formId))?.isAppAuthorized) {
    return;
  }
  const getAccessToken = (): Promise<string> => Promise.resolve(pickerGrant.accessToken);
  const tokenSource = { getAccessToken, refreshAccessToken: getAccessToken };
  const pickerGoogle = createGoogleClients(endpoints, tokenSource, google.deadline);
  const [sessionUserId, pickerUserId] = await Promise.all(
    [google, pickerGoogle].map(getDriveUserId),
  );
  throw sessionUserId === pickerUserId
    ? new ApiError('file_access_required', 'formId is not the file that was picked')
    : new ApiError('account_mismatch', "The file was picked in another account than the session's");
}
