import type { forms_v1 } from '@googleapis/forms';

import type { GoogleClients } from '../google/googleClients';
import { callGoogle } from '../google/googleErrors';
import { ApiError, hasErrorCode } from '../http/apiError';

/** Sends one responses.list call. Callers run it inside `CallBudget.runCall`. */
export async function requestResponseList(
  google: GoogleClients,
  params: forms_v1.Params$Resource$Forms$Responses$List,
): Promise<forms_v1.Schema$ListFormResponsesResponse> {
  try {
    return await callGoogle(google.forms.forms.responses.list(params));
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
    // Under drive.file, a form that this app did not create answers 404 like a deleted one.
    // forms.body can read it, so forms.get rejects only if the form is gone.
    await callGoogle(google.forms.forms.get({ formId: params.formId, fields: 'formId' }));
    throw new ApiError('missing_scope', "This form's responses need forms.responses.readonly");
  }
}
