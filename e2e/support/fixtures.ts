import { test as base, expect } from '@playwright/test';

import { type ControlClient, createControlClient } from '../../server/dev/fakeGoogle/controlClient';
import { STACK_URLS, USES_DEV_SERVERS } from './servers';
import { storeSession } from './session';

interface Fixtures {
  /** Reads and changes what the fake Google holds. */
  google: ControlClient;
  hasSampleForms: boolean;
  /** The address of an account created for this test. Using it signs `page` in. */
  email: string;
}

export const test = base.extend<Fixtures>({
  google: [createControlClient(STACK_URLS.googleUrl), { option: true }],
  hasSampleForms: [false, { option: true }],

  email: async ({ google, hasSampleForms, page }, provide) => {
    const { email } = await google.createAccount({ displayName: 'Demo Teacher', hasSampleForms });
    await storeSession(page, { email });
    await provide(email);
  },

  page: async ({ page }, provide) => {
    if (USES_DEV_SERVERS) {
      // Detaches Fast Refresh, so that saving a file does not disturb a running test.
      await page.context().routeWebSocket(/\/(hot|message)/, () => undefined);
    }
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
