import { listImages, listRequestItems } from '../forms/formQueries';
import type { BatchRequest } from '../forms/requestSchemas';
import type { GoogleState } from '../googleState';
import { isLocalUrl } from '../localUrls';
import type { StoredImage } from './imageStore';

const FETCH_TIMEOUT_MS = 5_000;
const HEX_SIGNATURES_BY_CONTENT_TYPE = new Map([
  ['image/png', '89504e47'],
  ['image/jpeg', 'ffd8ff'],
  ['image/gif', '47494638'],
]);

async function fetchImage(state: GoogleState, sourceUri: string): Promise<StoredImage> {
  if (!isLocalUrl(state, sourceUri) || new URL(sourceUri).origin === state.url) {
    throw new Error(`sourceUri ${sourceUri} is a contentUri or is not local`);
  }
  const signal = AbortSignal.timeout(FETCH_TIMEOUT_MS);
  const response = await fetch(sourceUri, { redirect: 'error', signal });
  const bytes = Buffer.from(await response.arrayBuffer());
  const contentType = response.headers.get('content-type') ?? '';
  const signature = HEX_SIGNATURES_BY_CONTENT_TYPE.get(contentType);
  if (!response.ok || !signature || !bytes.toString('hex', 0, 4).startsWith(signature)) {
    throw new Error(`sourceUri ${sourceUri} did not return a PNG, JPEG or GIF`);
  }
  return { bytes, contentType };
}

/**
 * Fetches every `sourceUri` ahead of the synchronous batch. The batch reports a failed fetch at the
 * index of the request that uses it.
 */
export async function fetchSourceImages(
  state: GoogleState,
  requests: BatchRequest[],
): Promise<void> {
  const sourceUris = listRequestItems(requests)
    .flatMap(listImages)
    .flatMap((image) => image.sourceUri ?? []);
  const results = await Promise.allSettled(sourceUris.map((uri) => fetchImage(state, uri)));
  sourceUris.forEach((sourceUri, index) => {
    const result = results[index];
    const image = result?.status === 'fulfilled' ? result.value : undefined;
    state.imageStore.setSource(sourceUri, image);
  });
}
