import createPrettyStream from 'pino-pretty';
import { z } from 'zod';

import { parseSettings } from '../src/config/parseSettings';
import { portSchema } from '../src/config/settings';
import { createLogger } from '../src/createLogger';
import { waitForShutdownSignal } from '../src/httpServer';
import { startDevStack } from './startDevStack';

const devSettingsSchema = z.object({
  DEV_HOST: z.string().optional(),
  DEV_API_PORT: portSchema.default(8787),
  DEV_GOOGLE_PORT: portSchema.default(8788),
  DEV_PREVIEW_URL: z.url().optional(),
});

const settings = parseSettings(devSettingsSchema, process.env);
const stack = await startDevStack({
  host: settings.DEV_HOST,
  apiPort: settings.DEV_API_PORT,
  googlePort: settings.DEV_GOOGLE_PORT,
  previewUrl: settings.DEV_PREVIEW_URL,
  hasDemoAccounts: true,
  logger: createLogger('warn', createPrettyStream({ ignore: 'pid,hostname', singleLine: true })),
});

console.log(`Formfold server: ${stack.apiUrl} (the app's EXPO_PUBLIC_API_URL)`);
console.log(`Fake Google:     ${stack.googleUrl}`);
console.log('Both keep their data in memory, so a restart signs everyone out.');

await waitForShutdownSignal();
await stack.stop();
