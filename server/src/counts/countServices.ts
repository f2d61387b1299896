import type { Logger } from 'pino';

import type { Database } from '../db/openDatabase';
import { CallBudget } from './budget/callBudget';
import { CheckScheduler } from './checks/checkScheduler';
import { createResponseLister } from './checks/responseLister';
import type { CountConfig } from './countConfig';
import type { FormsGateway } from './formsGateway';
import { RegistrationService } from './registrations/registrationService';
import { RegistrationStore } from './registrations/registrationStore';
import type { TimerClock } from './timerClock';
import { WatchManager } from './watches/watchManager';

interface CountServiceDependencies {
  clock: TimerClock;
  database: Database;
  gateway: FormsGateway;
  logger: Logger;
  config: CountConfig;
}

export interface CountServices {
  budget: CallBudget;
  clock: TimerClock;
  registrationService: RegistrationService;
  scheduler: CheckScheduler;
  store: RegistrationStore;
  start: () => void;
  stop: () => void;
}

export function createCountServices(dependencies: CountServiceDependencies): CountServices {
  const { clock, database, gateway, logger, config } = dependencies;
  const store = new RegistrationStore(database);
  const budget = new CallBudget(clock, config.budgetLimits);
  const listResponses = createResponseLister(gateway, budget, clock);
  const scheduler = new CheckScheduler({ clock, logger, store, listResponses });
  const topicName = config.pubsub?.topicName;
  const watchManager = topicName
    ? new WatchManager({ clock, gateway, logger, scheduler, store, topicName })
    : undefined;

  return {
    budget,
    clock,
    registrationService: new RegistrationService({ clock, scheduler, store, watchManager }),
    scheduler,
    store,
    start: () => {
      scheduler.start();
      watchManager?.start();
    },
    stop: () => {
      scheduler.stop();
      watchManager?.stop();
    },
  };
}
