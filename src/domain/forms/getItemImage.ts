import type { FormImage, Item } from './types';

/** The image of an image item, or the one attached to a question or grid. */
export function getItemImage(item: Item): FormImage | undefined {
  return (item.imageItem ?? item.questionItem ?? item.questionGroupItem)?.image;
}
