import { LRUCache } from 'lru-cache';

import { findRecentFormId } from '../drive/driveFiles';
import type { GoogleClients } from '../google/googleClients';
import { callGoogle } from '../google/googleErrors';
import { getForm } from './getForm';
import { parseGoogleForm } from './parseGoogleForm';
import type { CreateFormRequest, Form } from './schemas/formSchemas';

/** Resolves when an attempt has ended; to undefined if it received no formId. */
type PendingFormId = Promise<string | undefined>;

const MAX_CACHED_ATTEMPT_COUNT = 10_000;
const ATTEMPT_TTL_MS = 15 * 60_000;

async function findOrCreateForm(
  google: GoogleClients,
  { title, localId, isRetry }: CreateFormRequest,
  previousFormId: PendingFormId | undefined,
): Promise<Form> {
  if (isRetry) {
    const formId = (await previousFormId) ?? (await findRecentFormId(google, localId));
    if (formId) {
      return getForm(google, formId);
    }
  }
  const requestBody = { info: { title, documentTitle: localId } };
  const form = await callGoogle(google.forms.forms.create({ unpublished: true, requestBody }));
  return parseGoogleForm(form);
}

/**
 * forms.create has no idempotency key, and Drive can be slow to list a new file. So a retry waits
 * for the previous attempt and takes its formId. Only if Google's reply never reached this process
 * does it look in Drive, where the file is named `localId` until the app renames it.
 */
export class FormCreator {
  private readonly formIdsByRequestKey = new LRUCache<string, PendingFormId>({
    max: MAX_CACHED_ATTEMPT_COUNT,
    ttl: ATTEMPT_TTL_MS,
    ttlAutopurge: true,
  });

  createForm(google: GoogleClients, userSub: string, request: CreateFormRequest): Promise<Form> {
    const requestKey = `${userSub}/${request.localId}`;
    const previousFormId = this.formIdsByRequestKey.get(requestKey);
    const attempt = findOrCreateForm(google, request, previousFormId);
    const pendingFormId = attempt.then(({ formId }) => formId).catch(() => previousFormId);
    this.formIdsByRequestKey.set(requestKey, pendingFormId);
    return attempt;
  }
}
