import { listImages } from '../forms/formQueries';
import type { Item } from '../forms/formSchemas';
import { getImportedImageUri } from '../forms/itemImages';
import { hashText } from '../seededRandom';
import { drawPng, type Shape } from './drawPng';
import type { ImageStore } from './imageStore';

/** Draws a distinct image for each unknown URI in `items`. Control commands never fetch a URI. */
export function addPlaceholderImages(imageStore: ImageStore, items: Item[]): void {
  for (const uri of items.flatMap(listImages).map(getImportedImageUri)) {
    if (!imageStore.getImageId(uri)) {
      const circle: Shape = { center: [160, 90], radii: [60, 60], color: hashText(uri) >>> 8 };
      const drawing = { width: 320, height: 180, backgroundColor: 0xe8ecf4, shapes: [circle] };
      imageStore.setSource(uri, drawPng(drawing));
    }
  }
}
