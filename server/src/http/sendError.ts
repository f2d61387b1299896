import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';

import { ApiError } from './apiError';

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Hono's validators throw this for malformed JSON and for a wrong Content-Type.
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError('invalid_request', error.message);
  }
  if ('code' in error && error.code === 'ECONNRESET') {
    return new ApiError('invalid_request', 'The client closed the connection during its upload');
  }
  return new ApiError('internal_error', 'Unexpected server error');
}

export function sendError(error: Error, context: Context): Response {
  const { code, message, requestIndex, status } = convertToApiError(error);
  return context.json({ code, message, requestIndex }, status);
}
