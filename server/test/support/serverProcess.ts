// Entry point of a server that a test can kill. Its argument names the test's fake Google.
import { createDevDependencies } from '../../dev/createDevDependencies';
import { createApp } from '../../src/createApp';
import { openPort, serveApp } from '../../src/httpServer';

const { fakeGoogle, environment } = JSON.parse(process.argv[2] ?? '');
const { server, port } = await openPort('127.0.0.1', 0);
const apiUrl = `http://127.0.0.1:${port}`;
serveApp(server, createApp(createDevDependencies(apiUrl, fakeGoogle, { environment })));
process.once('disconnect', () => process.exit());
process.send?.(apiUrl);
