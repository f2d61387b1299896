import { diffFields, isRecord } from './fieldChanges';
import type { Op } from './types';

/** The local URI of the image that `op` uploads. */
export function getUploadUri(op: Op): string | undefined {
  if (op.type === 'createItem') {
    return op.item.imageItem?.image.sourceUri;
  }
  if (op.type === 'updateItem') {
    const sourceUri = op.newItem.imageItem?.image.sourceUri;
    return sourceUri === op.oldItem.imageItem?.image.sourceUri ? undefined : sourceUri;
  }
  return undefined;
}

/** Whether `op` replaces or deletes an image. */
export function isImageOverwrite(op: Op): boolean {
  if (op.type === 'deleteItem') {
    return containsImage(op.item);
  }
  if (op.type === 'updateItem') {
    const changes = diffFields(op.oldItem, op.newItem);
    return (
      getUploadUri(op) !== undefined || changes.some(({ oldValue }) => containsImage(oldValue))
    );
  }
  return false;
}

function containsImage(value: unknown): boolean {
  if (isRecord(value)) {
    return 'image' in value || Object.values(value).some(containsImage);
  }
  return Array.isArray(value) && value.some(containsImage);
}
