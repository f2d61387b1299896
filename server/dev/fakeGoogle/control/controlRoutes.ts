import { Hono } from 'hono';

import { assertArgument } from '../googleApiError';
import type { GoogleState } from '../googleState';
import { ACCOUNT_COMMANDS } from './accountCommands';
import { FORM_COMMANDS } from './formCommands';
import { RESPONSE_COMMANDS } from './responseCommands';

export function createControlRoutes(state: GoogleState): Hono {
  const routes = new Hono();
  const commands = { ...ACCOUNT_COMMANDS, ...FORM_COMMANDS, ...RESPONSE_COMMANDS };
  for (const [name, runCommand] of Object.entries(commands)) {
    routes.post(`/${name}`, async (context) => {
      // This content type needs a CORS preflight, so a web page cannot send commands.
      assertArgument(
        context.req.header('Content-Type') === 'application/json',
        'Content-Type must be application/json',
      );
      return Response.json({ result: await runCommand(state, await context.req.json()) });
    });
  }
  return routes;
}
