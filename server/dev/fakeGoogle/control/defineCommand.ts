import { z } from 'zod';

import { getAccount, type Account } from '../accounts';
import { getFormFile, type FormFile } from '../drive/formFiles';
import { parsePayload } from '../googleApiError';
import type { GoogleState } from '../googleState';

export type Command = (state: GoogleState, body: unknown) => unknown;

type CommandParameters<Shape extends z.ZodRawShape> = z.infer<z.ZodObject<z.util.Writeable<Shape>>>;

export function defineCommand<Body>(
  schema: z.ZodType<Body>,
  execute: (parameters: Body, state: GoogleState) => unknown,
): Command {
  return (state, body) => execute(parsePayload(schema, body), state);
}

/** A command on the account that the `email` parameter names. `shape` lists its other parameters. */
export function defineAccountCommand<Shape extends z.ZodRawShape>(
  shape: Shape,
  execute: (call: CommandParameters<Shape> & { state: GoogleState; account: Account }) => unknown,
): Command {
  return (state, body) => {
    const { email } = parsePayload(z.object({ email: z.string() }), body);
    const account = getAccount(state, email);
    return execute({ ...parsePayload(z.object(shape), body), state, account });
  };
}

/** A command on the form that the `formId` parameter names. `shape` lists its other parameters. */
export function defineFormCommand<Shape extends z.ZodRawShape>(
  shape: Shape,
  execute: (call: CommandParameters<Shape> & { state: GoogleState; file: FormFile }) => unknown,
): Command {
  return (state, body) => {
    const { formId } = parsePayload(z.object({ formId: z.string() }), body);
    const file = getFormFile(state, formId);
    return execute({ ...parsePayload(z.object(shape), body), state, file });
  };
}
