import type { SessionForm } from '../../../src/counts/formKey';
import type {
  FormsGateway,
  ResponseTimes,
  ResponseTimesPage,
  Watch,
} from '../../../src/counts/formsGateway';
import { ApiError } from '../../../src/http/apiError';
import { DAY_MS, type SimulatedClock } from './simulatedClock';

export interface GatewayCall extends SessionForm {
  method: keyof FormsGateway;
  time: number;
}

/** A Forms API with no I/O, so that it can run on a SimulatedClock. Every formId exists. */
export class InMemoryGateway implements FormsGateway {
  readonly calls: GatewayCall[] = [];
  readonly watchesByFormId = new Map<string, Watch>();
  pageSize = 5_000;
  /** Runs before each reply. It can throw, or delay the reply. */
  interceptCall: (call: GatewayCall) => unknown = () => undefined;
  private readonly responsesByFormId = new Map<string, ResponseTimes[]>();
  private nextId = 1;

  constructor(private readonly clock: SimulatedClock) {}

  /** The stored array: change it to edit or delete responses. */
  getResponses(formId: string): ResponseTimes[] {
    const responses = this.responsesByFormId.get(formId) ?? [];
    this.responsesByFormId.set(formId, responses);
    return responses;
  }

  submitResponses(formId: string, count: number, createTime = this.clock.now()): void {
    for (let index = 0; index < count; index++) {
      const responseId = `response-${this.nextId++}`;
      this.getResponses(formId).push({ responseId, createTime, lastSubmittedTime: createTime });
    }
  }

  listCalls(method: keyof FormsGateway): GatewayCall[] {
    return this.calls.filter((call) => call.method === method);
  }

  async listResponseTimes(form: SessionForm, pageToken = '0'): Promise<ResponseTimesPage> {
    const responses = this.getResponses(form.formId);
    const endIndex = Number(pageToken) + this.pageSize;
    const page = {
      responses: responses.slice(Number(pageToken), endIndex),
      nextPageToken: endIndex < responses.length ? String(endIndex) : undefined,
    };
    await this.recordCall('listResponseTimes', form);
    return page;
  }

  async findWatchId(form: SessionForm): Promise<string | undefined> {
    await this.recordCall('findWatchId', form);
    return this.watchesByFormId.get(form.formId)?.id;
  }

  async createWatch(form: SessionForm): Promise<Watch> {
    await this.recordCall('createWatch', form);
    if (this.hasActiveWatch(form.formId)) {
      throw new ApiError('google_rejected', `${form.formId} already has a watch`);
    }
    return this.saveWatch(form.formId, `watch-${this.nextId++}`);
  }

  async renewWatch(form: SessionForm, watchId: string): Promise<Watch> {
    await this.recordCall('renewWatch', form);
    if (!this.hasActiveWatch(form.formId)) {
      throw new ApiError('not_found', `${watchId} has expired`);
    }
    return this.saveWatch(form.formId, watchId);
  }

  async deleteWatch(form: SessionForm): Promise<void> {
    await this.recordCall('deleteWatch', form);
    this.watchesByFormId.delete(form.formId);
  }

  hasActiveWatch(formId: string): boolean {
    return (this.watchesByFormId.get(formId)?.expireTime ?? 0) > this.clock.now();
  }

  private saveWatch(formId: string, id: string): Watch {
    const watch = { id, expireTime: this.clock.now() + 7 * DAY_MS };
    this.watchesByFormId.set(formId, watch);
    return watch;
  }

  private async recordCall(
    method: keyof FormsGateway,
    { userSub, sessionId, formId }: SessionForm,
  ): Promise<void> {
    const call = { method, userSub, sessionId, formId, time: this.clock.now() };
    this.calls.push(call);
    await this.interceptCall(call);
  }
}
