import { randomUUID } from 'node:crypto';

import type { Account } from '../accounts';
import type { FileCall } from '../api/defineMethod';
import { CLOUD_PROJECT } from '../cloudProject';
import { canEditFile, type FormFile } from '../drive/formFiles';
import { assertArgument, GoogleApiError, parsePayload } from '../googleApiError';
import { createWatchBodySchema, type Watch } from './watchSchemas';

const WATCH_LIFETIME_MS = 7 * 24 * 60 * 60_000;
const MAX_PROJECT_WATCH_COUNT = 20;

export interface StoredWatch {
  account: Account;
  watch: Watch;
}

function getExpireTime(): string {
  return new Date(Date.now() + WATCH_LIFETIME_MS).toISOString();
}

/** Deletes expired watches, suspends those whose user lost access, and returns what remains. */
export function refreshWatches(file: FormFile): StoredWatch[] {
  file.watches = file.watches.filter(({ watch }) => Date.parse(watch.expireTime) > Date.now());
  for (const { account, watch } of file.watches) {
    const isRevoked = account.grantedScopes.size === 0;
    if (isRevoked || !canEditFile(file, account)) {
      watch.state = 'SUSPENDED';
      watch.errorType = isRevoked ? 'PROJECT_NOT_AUTHORIZED' : 'NO_USER_ACCESS';
    }
  }
  return file.watches;
}

function listCallerWatches({ file, grant }: FileCall): Watch[] {
  return refreshWatches(file)
    .filter(({ account }) => account === grant.account)
    .map(({ watch }) => watch);
}

function getCallerWatch(call: FileCall): Watch {
  const watch = listCallerWatches(call).find(({ id }) => id === call.params.watchId);
  if (!watch) {
    throw new GoogleApiError(404);
  }
  return watch;
}

export function createWatch({ file, grant, body }: FileCall): Watch {
  const request = parsePayload(createWatchBodySchema, body);
  const { target, eventType } = request.watch;
  assertArgument(
    target.topic.topicName === CLOUD_PROJECT.topicName,
    `topicName ${target.topic.topicName} is not a topic of the calling project`,
  );
  const existingWatches = refreshWatches(file).filter(({ watch }) => watch.eventType === eventType);
  if (existingWatches.some(({ account }) => account === grant.account)) {
    throw new GoogleApiError(409, 'A watch for this user, form and event type already exists.');
  }
  assertArgument(
    existingWatches.length < MAX_PROJECT_WATCH_COUNT,
    `A project can have at most ${MAX_PROJECT_WATCH_COUNT} watches per form and event type`,
  );
  const watch: Watch = {
    ...request.watch,
    id: request.watchId ?? randomUUID(),
    createTime: new Date().toISOString(),
    expireTime: getExpireTime(),
    state: 'ACTIVE',
  };
  file.watches.push({ account: grant.account, watch });
  return watch;
}

export function listWatches(call: FileCall): object {
  const watches = listCallerWatches(call);
  return watches.length > 0 ? { watches } : {};
}

export function renewWatch(call: FileCall): Watch {
  const watch = getCallerWatch(call);
  watch.expireTime = getExpireTime();
  watch.state = 'ACTIVE';
  delete watch.errorType;
  return watch;
}

export function deleteWatch(call: FileCall): object {
  const deletedWatch = getCallerWatch(call);
  call.file.watches = call.file.watches.filter(({ watch }) => watch !== deletedWatch);
  return {};
}
