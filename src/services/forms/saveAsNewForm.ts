import type { PendingImage } from '../../db/pendingImagesRepository';
import type { Item } from '../../domain/forms/types';
import { copyFormContent } from '../../domain/ops/copyFormContent';
import { summarizeRecord } from '../../domain/ops/formRecord';
import type { FormSession } from '../sync/FormSession';
import { createForm, type FormListContext } from './formList';
import { createPendingImage, loadImage } from './pendingImages';
import type { SavedCopy } from './types';

export async function saveAsNewForm(
  context: FormListContext,
  { record, form }: FormSession,
): Promise<SavedCopy> {
  const copies = await Promise.all(form.items.map((item) => copyPendingImage(context, item)));
  const items = copies.map(({ item }) => item);
  const images = copies.flatMap(({ image }) => image ?? []);
  const { edit, incompleteItemCount } = copyFormContent({ ...form, items });
  const { title } = summarizeRecord(record, form);
  const localId = await createForm(context, { title, edit, images });
  return { localId, incompleteItemCount };
}

/** The copy needs its own bytes, because removing the original form deletes those of the original. */
async function copyPendingImage(
  context: FormListContext,
  item: Item,
): Promise<{ item: Item; image?: PendingImage }> {
  const oldImage = item.imageItem?.image;
  const base64 = oldImage?.sourceUri ? await loadImage(context, oldImage.sourceUri) : null;
  if (base64 === null) {
    return { item };
  }
  const image = createPendingImage(base64);
  const imageItem = { image: { ...oldImage, sourceUri: image.localUri } };
  return { item: { ...item, imageItem }, image };
}
