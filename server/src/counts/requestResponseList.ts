import type { forms_v1 } from '@googleapis/forms';

import { findDriveFile } from '../drive/driveFiles';
import type { GoogleClients } from '../google/googleClients';
import { callGoogle } from '../google/googleErrors';
import { ApiError, hasErrorCode } from '../http/apiError';

/** Sends one responses.list call. Callers run it inside `CallBudget.runCall`. */
export async function requestResponseList(
  google: GoogleClients,
  params: forms_v1.Params$Resource$Forms$Responses$List & { formId: string },
): Promise<forms_v1.Schema$ListFormResponsesResponse> {
  const { formId } = params;
  try {
    return await callGoogle(google.forms.forms.responses.list(params));
  } catch (error) {
    // A form outside drive.file answers 404 like a deleted one, or 403 like an unshared one.
    const mayBeOutsideScopes =
      hasErrorCode(error, 'not_found') ||
      (hasErrorCode(error, 'forbidden') && !(await findDriveFile(google, formId)));
    if (!mayBeOutsideScopes) {
      throw error;
    }
    // forms.body covers every form, so forms.get rejects only if the form is deleted or unshared.
    await callGoogle(google.forms.forms.get({ formId, fields: 'formId' }));
    throw new ApiError('missing_scope', "This form's responses need forms.responses.readonly");
  }
}
