import type { CountUpdate } from '../../domain/alerts/formCount';
import type { ReceivedCount } from '../../domain/alerts/registration';
import type { ApiErrorCode } from '../../domain/errorCodes';
import type { components } from '../../generated/api';
import { type ApiClient, getReplyBody, requireSuccess } from './apiClient';

/** What the server knows of one form. */
export interface CountReport {
  formId: string;
  /** `null` until the first check has succeeded. */
  count: CountUpdate | null;
  /** `null` if this installation has not registered the form. */
  registration: ReceivedCount | null;
  /** Why the server has stopped checking the form. */
  errorCode: ApiErrorCode | null;
}

export interface CountsApi {
  /** Idempotent. */
  createRegistration(formId: string): Promise<CountReport>;
  deleteRegistration(registrationId: string): Promise<void>;
  /** Reports every registered form and `liveFormIds`, which it puts on the fast schedule. */
  pollCounts(liveFormIds: readonly string[]): Promise<CountReport[]>;
  getResponseCount(formId: string): Promise<CountUpdate>;
}

const MAX_LIVE_FORM_COUNT = 50;

export function createCountsApi(client: ApiClient, installationId: string): CountsApi {
  return {
    async createRegistration(formId) {
      const body = { installationId, formId };
      return parseReport(await getReplyBody(client.POST('/registrations', { body })));
    },
    async deleteRegistration(registrationId) {
      const params = { path: { registrationId } };
      await requireSuccess(client.DELETE('/registrations/{registrationId}', { params }));
    },
    async pollCounts(liveFormIds) {
      const body = { installationId, liveFormIds: liveFormIds.slice(0, MAX_LIVE_FORM_COUNT) };
      const { counts } = await getReplyBody(client.POST('/counts/poll', { body }));
      return counts.map(parseReport);
    },
    async getResponseCount(formId) {
      const { total, checkedAt } = await getReplyBody(
        client.GET('/forms/{formId}/response-count', { params: { path: { formId } } }),
      );
      return { total, checkedAt: Date.parse(checkedAt) };
    },
  };
}

type CountReply = Partial<components['schemas']['FormCount']> & { formId: string };

function parseReport(reply: CountReply): CountReport {
  const { formId, registrationId, receivedCount = 0, errorCode = null } = reply;
  const registration = registrationId === undefined ? null : { registrationId, receivedCount };
  return { formId, count: parseCount(reply), registration, errorCode };
}

function parseCount(reply: CountReply): CountUpdate | null {
  const { total, checkedAt, lastSubmittedAt, recentArrivals } = reply;
  if (total === undefined || checkedAt === undefined) {
    return null;
  }
  return {
    total,
    checkedAt: Date.parse(checkedAt),
    lastSubmittedAt: lastSubmittedAt === undefined ? null : Date.parse(lastSubmittedAt),
    recentArrivals,
  };
}
