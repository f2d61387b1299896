import type { SessionDependencies } from './sessionDependencies';

export interface SessionSweeper {
  start(): void;
  stop(): Promise<void>;
}

const SWEEP_INTERVAL_MS = 60 * 60_000;

/** Deletes expired sessions, with their registrations and watches, at start-up and then hourly. */
export function createSessionSweeper(dependencies: SessionDependencies): SessionSweeper {
  const { sessionStore, endSession, logger } = dependencies;
  let isStopped = false;
  let lastSweep = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;

  async function sweepSessions(): Promise<void> {
    for (const sessionId of sessionStore.listExpiredSessionIds()) {
      if (isStopped) {
        return;
      }
      await endSession(sessionId);
    }
  }

  function startSweep(): void {
    timer = setTimeout(startSweep, SWEEP_INTERVAL_MS);
    lastSweep = lastSweep.then(sweepSessions).catch((error: unknown) => {
      logger.error({ error }, 'Session sweep failed');
    });
  }

  return {
    start: startSweep,
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      await lastSweep;
    },
  };
}
