import type { GoogleClients } from '../google/googleClients';
import { callGoogle } from '../google/googleErrors';
import { ApiError, hasErrorCode } from '../http/apiError';
import { getForm } from './getForm';
import type { PublishState } from './schemas/formSchemas';

export async function setPublishState(
  google: GoogleClients,
  formId: string,
  { isPublished, isAcceptingResponses }: PublishState,
): Promise<PublishState> {
  // Google refuses a form that accepts responses while it is unpublished.
  const publishState = { isPublished, isAcceptingResponses: isPublished && isAcceptingResponses };
  const requestBody = { publishSettings: { publishState }, updateMask: 'publishState' };
  try {
    const reply = await callGoogle(google.forms.forms.setPublishSettings({ formId, requestBody }));
    const storedState = reply.publishSettings?.publishState;
    return {
      isPublished: storedState?.isPublished ?? false,
      isAcceptingResponses: storedState?.isAcceptingResponses ?? false,
    };
  } catch (error) {
    if (
      hasErrorCode(error, 'google_rejected') &&
      !(await getForm(google, formId)).publishSettings
    ) {
      throw new ApiError('publish_unsupported', 'This legacy form has no publishSettings');
    }
    throw error;
  }
}
