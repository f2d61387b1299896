import { randomUUID } from 'node:crypto';

import { CLOUD_PROJECT } from '../cloudProject';
import type { FormFile } from '../drive/formFiles';
import type { GoogleState } from '../googleState';
import { signJwt } from '../oauth/signingKey';
import { refreshWatches } from './watches';

const MAX_DELIVERY_ATTEMPT_COUNT = 3;
const ACK_DEADLINE_MS = 5_000;

async function pushMessage(
  state: GoogleState,
  pushEndpoint: string,
  attributes: Record<string, string>,
): Promise<void> {
  const { serviceAccountEmail, subscriptionName } = CLOUD_PROJECT;
  const claims = { aud: pushEndpoint, email: serviceAccountEmail, email_verified: true };
  const token = await signJwt(state.signingKey, claims);
  const message = { attributes, messageId: randomUUID(), publishTime: new Date().toISOString() };
  for (let attemptCount = 0; attemptCount < MAX_DELIVERY_ATTEMPT_COUNT; attemptCount += 1) {
    const response = await fetch(pushEndpoint, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ message, subscription: subscriptionName }),
      redirect: 'error',
      signal: AbortSignal.timeout(ACK_DEADLINE_MS),
    });
    await response.body?.cancel();
    if (response.ok) {
      return;
    }
  }
  throw new Error(`No 2xx status in ${MAX_DELIVERY_ATTEMPT_COUNT} attempts`);
}

/**
 * The effects of a new or edited response: Drive's `modifiedTime` changes, and each active watch
 * sends a Pub/Sub push. A failed push does not fail the submission.
 */
export async function publishResponseEvent(state: GoogleState, file: FormFile): Promise<void> {
  const { formId } = file;
  const { pushEndpoint } = state;
  state.model.updateModifiedTime(formId);
  for (const { watch } of refreshWatches(file)) {
    if (pushEndpoint && watch.eventType === 'RESPONSES' && watch.state === 'ACTIVE') {
      const attributes = { formId, watchId: watch.id, eventType: watch.eventType };
      await pushMessage(state, pushEndpoint, attributes).catch((error: unknown) => {
        console.warn(`Pub/Sub push to ${pushEndpoint} failed: ${String(error)}`);
      });
    }
  }
}
