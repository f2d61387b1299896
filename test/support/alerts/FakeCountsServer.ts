import type { ReceivedCount } from '../../../src/domain/alerts/registration';
import type { ApiErrorCode } from '../../../src/domain/errorCodes';
import { ApiError } from '../../../src/lib/api/ApiError';
import type { CountReport, CountsApi } from '../../../src/lib/api/countsApi';

/** The server's count routes for one installation, with no delay between a submit and its check. */
export class FakeCountsServer implements CountsApi {
  readonly calls: { method: keyof CountsApi; argument: unknown }[] = [];
  /** Keyed by `formId`, as are the next two. */
  readonly registrations = new Map<string, ReceivedCount>();
  readonly formErrorCodes = new Map<string, ApiErrorCode>();
  private readonly totals = new Map<string, number>();
  /** Fails every call. */
  outageErrorCode: ApiErrorCode | null = null;
  /** Awaited after a call has taken effect, to delay or lose its reply. */
  beforeReply: (() => Promise<void>) | null = null;
  private createdRegistrationCount = 0;

  submitResponses(formId: string, responseCount = 1) {
    this.totals.set(formId, this.getCount(formId).total + responseCount);
    const registration = this.registrations.get(formId);
    if (registration) {
      registration.receivedCount += responseCount;
    }
  }

  deleteResponses(formId: string, responseCount: number) {
    this.totals.set(formId, this.getCount(formId).total - responseCount);
  }

  /** Replies wait until the result is called. */
  holdReplies() {
    let resolveDelivery = () => {};
    const delivery = new Promise<void>((resolve) => (resolveDelivery = resolve));
    this.beforeReply = () => delivery;
    return resolveDelivery;
  }

  listArguments(method: keyof CountsApi) {
    return this.calls.filter((call) => call.method === method).map((call) => call.argument);
  }

  createRegistration(formId: string) {
    return this.runCall('createRegistration', formId, () => {
      this.assertReadable(formId);
      if (!this.registrations.has(formId)) {
        const registrationId = `registration-${++this.createdRegistrationCount}`;
        this.registrations.set(formId, { registrationId, receivedCount: 0 });
      }
      return this.buildReport(formId);
    });
  }

  deleteRegistration(registrationId: string) {
    return this.runCall('deleteRegistration', registrationId, () => {
      for (const [formId, registration] of this.registrations) {
        if (registration.registrationId === registrationId) {
          this.registrations.delete(formId);
        }
      }
    });
  }

  pollCounts(liveFormIds: readonly string[]) {
    return this.runCall('pollCounts', liveFormIds, () =>
      [...new Set([...this.registrations.keys(), ...liveFormIds])].map((formId) =>
        this.buildReport(formId),
      ),
    );
  }

  getResponseCount(formId: string) {
    return this.runCall('getResponseCount', formId, () => {
      this.assertReadable(formId);
      return this.getCount(formId);
    });
  }

  private async runCall<Reply>(method: keyof CountsApi, argument: unknown, execute: () => Reply) {
    this.calls.push({ method, argument });
    if (this.outageErrorCode) {
      throw new ApiError(this.outageErrorCode, 'injected outage');
    }
    const reply = execute();
    await this.beforeReply?.();
    return reply;
  }

  private assertReadable(formId: string) {
    const errorCode = this.formErrorCodes.get(formId);
    if (errorCode) {
      throw new ApiError(errorCode, `form ${formId} is unreadable`);
    }
  }

  private getCount(formId: string) {
    return { total: this.totals.get(formId) ?? 0, checkedAt: Date.now() };
  }

  private buildReport(formId: string): CountReport {
    const registration = this.registrations.get(formId);
    return {
      formId,
      count: this.getCount(formId),
      registration: registration ? { ...registration } : null,
      errorCode: this.formErrorCodes.get(formId) ?? null,
    };
  }
}
