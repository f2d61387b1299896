import { z } from '@hono/zod-openapi';

import { type Environment, parseSettings } from '../config/parseSettings';
import type { BudgetLimits } from './budget/callBudget';

export interface PubsubConfig {
  topicName: string;
  serviceAccountEmail: string;
}

export interface CountConfig {
  budgetLimits: BudgetLimits;
  /** Watches are used only when it is set. */
  pubsub: PubsubConfig | undefined;
}

const callsPerMinuteSchema = z.coerce.number().int().min(10);

// The defaults are Google's default quota of expensive reads.
const budgetSettingsSchema = z.object({
  RESPONSE_LISTS_PER_MINUTE: callsPerMinuteSchema.default(450),
  RESPONSE_LISTS_PER_USER_PER_MINUTE: callsPerMinuteSchema.default(180),
});

const pubsubSettingsSchema = z.object({
  PUBSUB_TOPIC: z
    .string()
    .regex(/^projects\/[^/\s]+\/topics\/[^/\s]+$/, 'expected projects/<project>/topics/<topic>'),
  PUBSUB_SERVICE_ACCOUNT_EMAIL: z.email().toLowerCase(),
});

/** Each of the two settings requires the other. */
function parsePubsubConfig(environment: Environment): PubsubConfig | undefined {
  if (!Object.keys(pubsubSettingsSchema.shape).some((name) => environment[name]?.trim())) {
    return undefined;
  }
  const settings = parseSettings(pubsubSettingsSchema, environment);
  return {
    topicName: settings.PUBSUB_TOPIC,
    serviceAccountEmail: settings.PUBSUB_SERVICE_ACCOUNT_EMAIL,
  };
}

export function parseCountConfig(environment: Environment): CountConfig {
  const settings = parseSettings(budgetSettingsSchema, environment);
  return {
    budgetLimits: {
      projectCallsPerMinute: settings.RESPONSE_LISTS_PER_MINUTE,
      userCallsPerMinute: settings.RESPONSE_LISTS_PER_USER_PER_MINUTE,
    },
    pubsub: parsePubsubConfig(environment),
  };
}
