import type { Socket } from 'node:net';

import { Hono } from 'hono';

import type { HttpEnv } from '../api/runAccountRequest';
import { assertArgument, GoogleApiError } from '../googleApiError';
import type { GoogleState } from '../googleState';
import { ACCOUNT_COMMANDS } from './accountCommands';
import { FORM_COMMANDS } from './formCommands';
import { RESPONSE_COMMANDS } from './responseCommands';

/** A connection to one of this machine's addresses from this machine has it as its source too. */
function assertLocalCaller({ localAddress, remoteAddress }: Socket): void {
  if (remoteAddress === undefined || remoteAddress !== localAddress) {
    throw new GoogleApiError(403, 'The control API accepts only callers on this machine');
  }
}

export function createControlRoutes(state: GoogleState): Hono<HttpEnv> {
  const routes = new Hono<HttpEnv>();
  const commands = { ...ACCOUNT_COMMANDS, ...FORM_COMMANDS, ...RESPONSE_COMMANDS };
  for (const [name, runCommand] of Object.entries(commands)) {
    routes.post(`/${name}`, async (context) => {
      assertLocalCaller(context.env.incoming.socket);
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
