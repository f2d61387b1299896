import { pino } from 'pino';

import { pollCounts } from '../../../src/counts/checks/pollCounts';
import { type CountConfig, parseCountConfig } from '../../../src/counts/countConfig';
import type { FormCount, Registration } from '../../../src/counts/countSchemas';
import { type CountServices, createCountServices } from '../../../src/counts/countServices';
import type { UserSession } from '../../../src/counts/formKey';
import { openDatabase } from '../../../src/db/openDatabase';
import { ApiError, type ErrorCode } from '../../../src/http/apiError';
import { sessions } from '../../../src/sessions/sessionTable';
import { type GatewayCall, InMemoryGateway } from './inMemoryGateway';
import { SimulatedClock } from './simulatedClock';

export interface Device {
  session: UserSession;
  installationId: string;
}

export const POLL_INTERVAL_MS = 2_000;

export function buildFormIds(count: number, prefix = 'form'): string[] {
  return Array.from({ length: count }, (_, index) => `${prefix}-${index}`);
}

/** The count services on a simulated clock, an in-memory database and an in-memory Forms API. */
export class CountSimulation {
  readonly clock = new SimulatedClock();
  readonly gateway = new InMemoryGateway(this.clock);
  readonly database = openDatabase(':memory:');
  readonly config: CountConfig;
  services: CountServices;
  private deviceCount = 0;

  constructor(configOverrides: Partial<CountConfig> = {}) {
    this.config = { ...parseCountConfig({}), ...configOverrides };
    this.services = this.startServices();
  }

  /** Discards all in-memory state and keeps the database. */
  restartServices(): void {
    this.services.stop();
    this.services = this.startServices();
  }

  createDevice(userSub = 'user'): Device {
    const sessionId = `session-${++this.deviceCount}`;
    this.database
      .insert(sessions)
      .values({
        sessionId,
        userSub,
        tokenHash: sessionId,
        encryptedRefreshToken: '',
        displayName: userSub,
        scopes: [],
        expiresAt: new Date(this.clock.now()),
      })
      .run();
    return { session: { sessionId, userSub }, installationId: `installation-${this.deviceCount}` };
  }

  registerForm({ session, installationId }: Device, formId: string): Promise<Registration> {
    const { registrationService } = this.services;
    return this.clock.runUntilSettled(
      registrationService.registerForm(session, { installationId, formId }),
    );
  }

  /** Stores registrations without a check. They take effect at the next restart. */
  seedRegistrations({ session, installationId }: Device, formIds: string[]): void {
    const baseline = { responses: [], checkedAt: this.clock.now() };
    for (const formId of formIds) {
      this.services.store.saveRegistration({ ...session, formId }, installationId, baseline);
    }
  }

  pollCounts(
    { session, installationId }: Device,
    liveFormIds: string[] = [],
  ): Promise<FormCount[]> {
    return this.clock.runUntilSettled(
      pollCounts(this.services, session, { installationId, liveFormIds }),
    );
  }

  /** Polls as the app does while forms are live. */
  async pollRepeatedly(device: Device, liveFormIds: string[], durationMs: number): Promise<void> {
    const endTime = this.clock.now() + durationMs;
    while (this.clock.now() < endTime) {
      await this.pollCounts(device, liveFormIds);
      await this.clock.advanceTime(POLL_INTERVAL_MS);
    }
  }

  failCalls(errorCode: ErrorCode, isMatch: (call: GatewayCall) => boolean = () => true): void {
    this.gateway.interceptCall = (call) => {
      if (isMatch(call)) {
        throw new ApiError(errorCode, `injected failure of ${call.method}`);
      }
    };
  }

  delayCalls(delayMs: number, isMatch: (call: GatewayCall) => boolean = () => true): void {
    this.gateway.interceptCall = (call) => isMatch(call) && this.clock.createDelay(delayMs);
  }

  clearFaults(): void {
    this.gateway.interceptCall = () => undefined;
  }

  /** The times of the responses.list calls for `formId`, or for all forms. */
  listCheckTimes(formId?: string): number[] {
    return this.gateway
      .listCalls('listResponseTimes')
      .filter((call) => formId === undefined || call.formId === formId)
      .map((call) => call.time);
  }

  private startServices(): CountServices {
    const { clock, config, database, gateway } = this;
    const logger = pino({ enabled: false });
    const services = createCountServices({ clock, config, database, gateway, logger });
    services.start();
    return services;
  }
}
