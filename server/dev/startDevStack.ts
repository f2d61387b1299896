import { type Application, createApp } from '../src/createApp';
import type { Database } from '../src/db/openDatabase';
import { openPort, serveApp } from '../src/httpServer';
import { createDevDependencies, type DevOptions } from './createDevDependencies';
import { type FakeGoogle, startFakeGoogle } from './fakeGoogle/startFakeGoogle';

export interface DevStackOptions extends DevOptions {
  /** The address that both servers listen on and put in their URLs. The default is loopback. */
  host?: string;
  /** The default, 0, selects a free port. */
  apiPort?: number;
  googlePort?: number;
  hasDemoAccounts?: boolean;
}

export interface DevStack {
  apiUrl: string;
  googleUrl: string;
  fakeGoogle: FakeGoogle;
  app: Application['app'];
  database: Database;
  stop: () => Promise<void>;
}

/** Starts the fake Google, and the real server against it on an in-memory database. */
export async function startDevStack(options: DevStackOptions = {}): Promise<DevStack> {
  const { apiPort = 0, googlePort = 0, hasDemoAccounts } = options;
  const host = options.host ?? '127.0.0.1';
  const publicHost = options.host ?? 'localhost';

  const { server, port } = await openPort(host, apiPort);
  const apiUrl = `http://${publicHost}:${port}`;
  const fakeGoogle = await startFakeGoogle({
    host,
    publicHost,
    port: googlePort,
    apiUrl,
    hasDemoAccounts,
  });
  const dependencies = createDevDependencies(apiUrl, fakeGoogle, options);
  const application = createApp(dependencies);
  const stopServer = serveApp(server, application);

  return {
    apiUrl,
    googleUrl: fakeGoogle.url,
    fakeGoogle,
    app: application.app,
    database: dependencies.database,
    async stop() {
      // Stopping the fake first ends any request that an injected fault has left hanging.
      await fakeGoogle.stop();
      await stopServer();
    },
  };
}
