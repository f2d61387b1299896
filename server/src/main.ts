import { systemClock } from './clock';
import { parseSettings } from './config/parseSettings';
import { settingsSchema } from './config/settings';
import { parseCountConfig } from './counts/countConfig';
import { createApp } from './createApp';
import { createLogger } from './createLogger';
import { openDatabase } from './db/openDatabase';
import { GOOGLE_ENDPOINTS } from './google/googleEndpoints';
import { openPort, serveApp, waitForShutdownSignal } from './httpServer';

const settings = parseSettings(settingsSchema, process.env);
const countConfig = parseCountConfig(process.env);
const logger = createLogger(settings.LOG_LEVEL);
const database = openDatabase(settings.DATABASE_PATH);
const application = createApp({
  settings,
  countConfig,
  logger,
  database,
  clock: systemClock,
  googleEndpoints: GOOGLE_ENDPOINTS,
});

const { server, port } = await openPort(settings.HOST, settings.PORT);
const stopServer = serveApp(server, application);
const shutdownSignal = waitForShutdownSignal();
logger.info({ host: settings.HOST, port }, 'Server started');

await shutdownSignal;
await stopServer();
logger.info('Server stopped');
