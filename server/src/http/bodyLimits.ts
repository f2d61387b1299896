import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import type { Settings } from '../config/settings';
import { ApiError } from './apiError';

export function limitBodySize(maxBytes: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxBytes,
    onError: (context) => {
      // The rest of the body stays unread, so the client must not reuse the connection.
      context.header('Connection', 'close');
      throw new ApiError('payload_too_large', `The request body exceeds ${maxBytes} bytes`);
    },
  });
}

/** Scans the text without parsing it, so a refused body allocates nothing. */
function assertJsonWithinLimits(
  json: string,
  { MAX_JSON_DEPTH, MAX_JSON_VALUE_COUNT }: Settings,
): void {
  let depth = 0;
  let valueCount = 0;
  let isInString = false;

  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    if (character === '\\') {
      index += 1;
    } else if (character === '"') {
      isInString = !isInString;
    } else if (isInString) {
      continue;
    } else if (character === '{' || character === '[') {
      depth += 1;
      valueCount += 1;
    } else if (character === '}' || character === ']') {
      depth -= 1;
    } else if (character === ',') {
      valueCount += 1;
    }

    if (depth > MAX_JSON_DEPTH) {
      throw new ApiError(
        'invalid_request',
        `The JSON body is deeper than ${MAX_JSON_DEPTH} levels`,
      );
    }
    if (valueCount > MAX_JSON_VALUE_COUNT) {
      throw new ApiError(
        'payload_too_large',
        `The JSON body exceeds ${MAX_JSON_VALUE_COUNT} values`,
      );
    }
  }
}

/** Reads the whole body, so it must run after `limitBodySize`. */
export function limitJsonStructure(settings: Settings): MiddlewareHandler {
  return async (context, next) => {
    assertJsonWithinLimits(await context.req.text(), settings);
    await next();
  };
}
