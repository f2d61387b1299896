import { ApiError } from '../../lib/api/ApiError';
import { getErrorCode } from '../../lib/getErrorCode';
import { fetchAndReconcile, fetchFormIfModified, readDriveFile } from './fetchForm';
import type { FormSession } from './FormSession';
import { isAccessErrorCode } from './syncErrors';

/** Always fetches, because Drive's `modifiedTime` can lag and image URLs expire. */
export function refreshForm(session: FormSession): Promise<void> {
  return runRefresh(session, async (formId) =>
    fetchAndReconcile(session, formId, await readDriveFile(session, formId)),
  );
}

export function refreshFormIfModified(session: FormSession): Promise<void> {
  return runRefresh(session, (formId) => fetchFormIfModified(session, formId));
}

function runRefresh(
  session: FormSession,
  fetchForm: (formId: string) => Promise<void>,
): Promise<void> {
  return session.lock.runExclusive(async () => {
    const { formId } = session.record;
    if (formId === null || session.deferRefreshIfHeld()) {
      return;
    }
    try {
      assertReachable(session);
      session.setStatus({ loadErrorCode: null });
      await fetchForm(formId);
    } catch (error) {
      await storeFetchFailure(session, error);
      throw error;
    }
  });
}

export async function storeFetchFailure(session: FormSession, error: unknown): Promise<void> {
  const errorCode = getErrorCode(error);
  session.setStatus({ loadErrorCode: errorCode });
  if (isAccessErrorCode(errorCode)) {
    await session.updateRecord({ errorCode });
  }
}

function assertReachable({ dependencies }: FormSession): void {
  const { isOnline, isSessionExpired } = dependencies.connectionStore.getState();
  if (!isOnline) {
    throw new ApiError('network_unreachable', 'the device is offline');
  }
  if (isSessionExpired) {
    throw new ApiError('unauthorized', 'the session is expired');
  }
}
