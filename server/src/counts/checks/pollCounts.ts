import type { FormCount, PollRequest } from '../countSchemas';
import type { SessionForm, UserSession } from '../formKey';
import { convertToRegistration } from '../registrations/registrationService';
import type { RegistrationStore } from '../registrations/registrationStore';
import type { RegistrationRow } from '../registrations/registrationTable';
import { type TimerClock, waitWithTimeout } from '../timerClock';
import type { CheckScheduler } from './checkScheduler';
import { bucketArrivals } from './countSnapshot';

interface PollDependencies {
  clock: TimerClock;
  scheduler: CheckScheduler;
  store: RegistrationStore;
}

// A slow first check must not delay the other forms' counts; a later poll carries its result.
const FIRST_CHECK_TIMEOUT_MS = 2_000;

function formatTime(time: number | undefined): string | undefined {
  return time === undefined ? undefined : new Date(time).toISOString();
}

function buildFormCount(
  scheduler: CheckScheduler,
  sessionForm: SessionForm,
  row: RegistrationRow | undefined,
): FormCount {
  const form = scheduler.findForm(sessionForm);
  const snapshot = form?.snapshot;
  return {
    formId: sessionForm.formId,
    total: snapshot?.total,
    checkedAt: formatTime(snapshot?.checkedAt),
    lastSubmittedAt: formatTime(snapshot?.lastSubmittedAt),
    recentArrivals: snapshot?.recentArrivals ?? bucketArrivals([]),
    errorCode: form?.getErrorCode(sessionForm.sessionId),
    ...(row && convertToRegistration(row)),
  };
}

export async function pollCounts(
  { clock, scheduler, store }: PollDependencies,
  session: UserSession,
  request: PollRequest,
): Promise<FormCount[]> {
  const firstChecks = request.liveFormIds.map((formId) =>
    scheduler.markFormLive({ ...session, formId }),
  );
  await waitWithTimeout(clock, Promise.all(firstChecks), FIRST_CHECK_TIMEOUT_MS);

  const rows = store.listByInstallation(session.userSub, request.installationId);
  const rowsByFormId = new Map(rows.map((row) => [row.formId, row]));
  const formIds = new Set([...rowsByFormId.keys(), ...request.liveFormIds]);
  return [...formIds].map((formId) =>
    buildFormCount(scheduler, { ...session, formId }, rowsByFormId.get(formId)),
  );
}
