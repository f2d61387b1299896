import { type DestinationStream, type Logger, pino } from 'pino';

interface LoggedError {
  name: string;
  code?: unknown;
  stackFrames?: string[];
}

/** An error's message and other properties can hold form text or tokens, so they are left out. */
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) {
    return { name: typeof error };
  }
  return {
    name: error.name,
    code: 'code' in error ? error.code : undefined,
    stackFrames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm) ?? [],
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
