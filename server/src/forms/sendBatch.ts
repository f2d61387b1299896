import type { GoogleClients } from '../google/googleClients';
import { callGoogle } from '../google/googleErrors';
import { ApiError, type ErrorCode, hasErrorCode } from '../http/apiError';
import { getForm } from './getForm';
import { parseGoogleForm } from './parseGoogleForm';
import type { BatchRequest, BatchResult } from './schemas/batchSchemas';

const REJECTION_PATTERN = /^Invalid requests\[(\d+)\][^:]*: (.*)$/s;
const IMAGE_FETCH_PATTERN = /Failed to fetch image/;
const FORM_LIMIT_PATTERN = /exceeding the \w+ limit/;

function getRejectionCode(message: string): ErrorCode {
  if (IMAGE_FETCH_PATTERN.test(message)) {
    return 'image_rejected';
  }
  return FORM_LIMIT_PATTERN.test(message) ? 'form_too_large' : 'google_rejected';
}

function parseRejection(googleMessage: string): ApiError {
  const [, index, message = googleMessage] = REJECTION_PATTERN.exec(googleMessage) ?? [];
  return new ApiError(getRejectionCode(message), message, index ? Number(index) : undefined);
}

/** Never rejects with a 400, which would make the app mark a possibly valid edit as failed. */
async function getLatestRevisionId(google: GoogleClients, formId: string): Promise<string> {
  try {
    return (await getForm(google, formId)).revisionId;
  } catch (error) {
    throw hasErrorCode(error, 'google_rejected')
      ? new ApiError('google_unavailable', 'Google refused to return the latest revisionId')
      : error;
  }
}

export async function sendBatch(
  google: GoogleClients,
  formId: string,
  requiredRevisionId: string,
  requests: BatchRequest[],
): Promise<BatchResult> {
  const requestBody = {
    requests,
    writeControl: { requiredRevisionId },
    includeFormInResponse: true,
  };
  try {
    const { writeControl, form } = await callGoogle(
      google.forms.forms.batchUpdate({ formId, requestBody }),
    );
    const revisionId = writeControl?.requiredRevisionId;
    // form.revisionId is no substitute, because it can include a co-editor's later change.
    if (!revisionId) {
      throw new ApiError(
        'google_unavailable',
        'Google returned no writeControl.requiredRevisionId',
      );
    }
    return { revisionId, form: form && parseGoogleForm(form) };
  } catch (error) {
    if (!hasErrorCode(error, 'google_rejected')) {
      throw error;
    }
    // Google answers 400 to a stale revision and to an invalid request alike.
    throw (await getLatestRevisionId(google, formId)) === requiredRevisionId
      ? parseRejection(error.message)
      : new ApiError('revision_conflict', 'requiredRevisionId is not the latest revision');
  }
}
