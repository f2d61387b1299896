import { describe, expect, it } from 'vitest';

import { parseCountConfig } from '../../src/counts/countConfig';

describe('parseCountConfig', () => {
  it("defaults to Google's quota and no watches", () => {
    expect(parseCountConfig({ PUBSUB_TOPIC: ' ' })).toEqual({
      budgetLimits: { projectCallsPerMinute: 450, userCallsPerMinute: 180 },
      pubsub: undefined,
    });
  });

  it('trims the Pub/Sub settings and lowercases the address', () => {
    const { pubsub } = parseCountConfig({
      PUBSUB_TOPIC: ' projects/test/topics/forms ',
      PUBSUB_SERVICE_ACCOUNT_EMAIL: 'Push@Example.com',
    });

    expect(pubsub).toEqual({
      topicName: 'projects/test/topics/forms',
      serviceAccountEmail: 'push@example.com',
    });
  });

  it.each([
    ['PUBSUB_SERVICE_ACCOUNT_EMAIL: not set', { PUBSUB_TOPIC: 'projects/test/topics/forms' }],
    ['PUBSUB_TOPIC: not set', { PUBSUB_SERVICE_ACCOUNT_EMAIL: 'push@example.com' }],
    ['PUBSUB_TOPIC: expected projects/', { PUBSUB_TOPIC: 'forms' }],
    ['RESPONSE_LISTS_PER_MINUTE: Too small', { RESPONSE_LISTS_PER_MINUTE: '0' }],
  ])('throws "%s"', (expectedMessage, environment) => {
    expect(() => parseCountConfig(environment)).toThrow(expectedMessage);
  });
});
