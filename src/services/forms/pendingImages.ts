import uuid from 'react-native-uuid';

import { findImageBytes, insertImage, type PendingImage } from '../../db/pendingImagesRepository';
import type { FormListContext } from './formList';

export function createPendingImage(base64: string): PendingImage {
  return { localUri: `pending-image:${uuid.v4()}`, base64 };
}

export async function saveImage(
  { database, registry }: FormListContext,
  localId: string,
  base64: string,
): Promise<string> {
  const image = createPendingImage(base64);
  registry.assertRunning();
  await database.runTransaction((connection) => insertImage(connection, localId, image));
  return image.localUri;
}

export function loadImage({ database }: FormListContext, localUri: string): Promise<string | null> {
  return database.runQuery((connection) => findImageBytes(connection, localUri));
}
