import type { GoogleClients } from '../google/googleClients';
import { setResponderAccess } from '../sharing/changeSharing';
import { getAuthorizedFileAccess } from '../sharing/fileAccess';
import { summarizeSharing } from '../sharing/summarizeSharing';
import { copyDriveFile } from './driveFiles';
import type { DriveFile } from './driveSchemas';

export async function copyForm(
  google: GoogleClients,
  formId: string,
  name: string,
): Promise<DriveFile> {
  const { responderAccess } = summarizeSharing(await getAuthorizedFileAccess(google, formId));
  const copy = await copyDriveFile(google, formId, name);
  // Drive drops responder restrictions from a copy, which would open it to anyone once published.
  if (responderAccess !== 'anyone') {
    await setResponderAccess(google, copy.formId, false);
  }
  return copy;
}
