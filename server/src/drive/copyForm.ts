import type { GoogleClients } from '../google/googleClients';
import { copyResponderRestriction } from '../sharing/changeSharing';
import { getAuthorizedFileAccess } from '../sharing/fileAccess';
import { copyDriveFile } from './driveFiles';
import type { DriveFile } from './driveSchemas';

export async function copyForm(
  google: GoogleClients,
  formId: string,
  name: string,
): Promise<DriveFile> {
  const { permissions } = await getAuthorizedFileAccess(google, formId);
  const copy = await copyDriveFile(google, formId, name);
  await copyResponderRestriction(google, permissions, copy.formId);
  return copy;
}
