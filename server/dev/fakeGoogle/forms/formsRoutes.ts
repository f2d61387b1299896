import { Hono } from 'hono';

import { defineFileMethod, defineMethod, type ApiCall, type FileCall } from '../api/defineMethod';
import type { HttpEnv } from '../api/runAccountRequest';
import { addFormFile } from '../drive/formFiles';
import { assertArgument, parsePayload } from '../googleApiError';
import type { GoogleState } from '../googleState';
import { fetchSourceImages } from '../images/fetchSourceImages';
import { listResponses } from '../responses/listResponses';
import { createWatch, deleteWatch, listWatches, renewWatch } from '../watches/watches';
import { formSchema, type Form } from './formSchemas';
import { batchUpdateBodySchema, type BatchUpdateResponse } from './requestSchemas';

function createForm({ state, grant, query, body }: ApiCall): Form {
  const { info = {}, ...otherFields } = parsePayload(formSchema, body ?? {});
  assertArgument(
    Object.keys(otherFields).length === 0 && !info.description,
    'Only info.title can be set when creating a form. To add items and change settings, use batchUpdate.',
  );
  const { formId } = state.model.createForm(info);
  if (grant.account.settings.workspaceDomain) {
    state.model.getRecord(formId).content.settings = { emailCollectionType: 'VERIFIED' };
  }
  if (query.unpublished !== 'true') {
    const publishState = { isPublished: true, isAcceptingResponses: true };
    state.model.setPublishSettings(formId, { publishSettings: { publishState } });
  }
  addFormFile(state, grant.account, { formId, isAppAuthorized: true });
  return state.model.getForm(formId, grant.account.sub);
}

function getForm({ state, grant, file }: FileCall): Form {
  return state.model.getForm(file.formId, grant.account.sub);
}

async function batchUpdate({ state, grant, file, body }: FileCall): Promise<BatchUpdateResponse> {
  await fetchSourceImages(state, parsePayload(batchUpdateBodySchema, body).requests ?? []);
  return state.model.batchUpdate(file.formId, body, grant.account.sub);
}

function setPublishSettings({ state, file: { formId }, body }: FileCall): object {
  return { formId, publishSettings: state.model.setPublishSettings(formId, body) };
}

export function createFormsRoutes(state: GoogleState): Hono<HttpEnv> {
  return new Hono<HttpEnv>()
    .post('/', defineMethod(state, 'forms.create', createForm))
    .get('/:formId', defineFileMethod(state, 'forms.get', getForm))
    .post('/:formId{[^/]+:batchUpdate}', defineFileMethod(state, 'forms.batchUpdate', batchUpdate))
    .post(
      '/:formId{[^/]+:setPublishSettings}',
      defineFileMethod(state, 'forms.setPublishSettings', setPublishSettings),
    )
    .get('/:formId/responses', defineFileMethod(state, 'forms.responses.list', listResponses))
    .post('/:formId/watches', defineFileMethod(state, 'forms.watches.create', createWatch))
    .get('/:formId/watches', defineFileMethod(state, 'forms.watches.list', listWatches))
    .post(
      '/:formId/watches/:watchId{[^/]+:renew}',
      defineFileMethod(state, 'forms.watches.renew', renewWatch),
    )
    .delete(
      '/:formId/watches/:watchId',
      defineFileMethod(state, 'forms.watches.delete', deleteWatch),
    );
}
