import { Hono, type Context } from 'hono';

import type { FormFile } from '../drive/formFiles';
import type { Form } from '../forms/formSchemas';
import type { GoogleState } from '../googleState';
import { renderMessagePage, type Html } from '../pages/pageLayout';
import { addResponse } from '../responses/responseStore';
import { publishResponseEvent } from '../watches/publishResponseEvent';
import { renderConfirmationPage, renderEditorPage, renderSectionPage } from './responderPages';
import { navigateDraft, parseDraft, type ResponseDraft } from './responseDraft';

type ResponderState = 'open' | 'closed' | 'unpublished' | 'restricted';

function getResponderState(file: FormFile, { publishSettings }: Form): ResponderState {
  // A legacy form has no publish settings and is always published.
  const { isPublished, isAcceptingResponses } = publishSettings?.publishState ?? {
    isPublished: true,
    isAcceptingResponses: true,
  };
  if (!isPublished) {
    return 'unpublished';
  }
  if (!file.permissions.some(({ type }) => type === 'anyone')) {
    return 'restricted';
  }
  return isAcceptingResponses && !file.isTrashed ? 'open' : 'closed';
}

async function renderNotFound(context: Context): Promise<Response> {
  return context.html(await renderMessagePage('Form not found', 'It may have been deleted.'), 404);
}

async function submitSection(
  state: GoogleState,
  file: FormFile,
  draft: ResponseDraft,
): Promise<Awaited<Html>> {
  const result = navigateDraft(draft);
  if (result.kind === 'section') {
    return renderSectionPage(result.draft, result.showsErrors);
  }
  addResponse(state, file, result.submission);
  await publishResponseEvent(state, file);
  return renderConfirmationPage(draft.form);
}

async function handleResponderRequest(state: GoogleState, context: Context): Promise<Response> {
  const file = [...state.filesById.values()].find(
    ({ formId }) => state.model.getRecord(formId).responderId === context.req.param('responderId'),
  );
  if (!file) {
    return renderNotFound(context);
  }
  const form = state.model.getForm(file.formId);
  switch (getResponderState(file, form)) {
    case 'unpublished':
      return context.html(
        renderMessagePage('This form is not published', 'Ask its owner to publish it.'),
        401,
      );
    case 'restricted':
      return context.html(
        renderMessagePage('You need access', 'Only invited people can respond.'),
        403,
      );
    case 'closed':
      return context.redirect('closedform');
    case 'open':
      return context.html(
        context.req.method === 'POST'
          ? submitSection(
              state,
              file,
              parseDraft(form, new URLSearchParams(await context.req.text())),
            )
          : renderSectionPage(parseDraft(form, new URL(context.req.url).searchParams), false),
      );
  }
}

export function createResponderRoutes(state: GoogleState): Hono {
  return new Hono()
    .on(['GET', 'POST'], '/e/:responderId/viewform', (context) =>
      handleResponderRequest(state, context),
    )
    .get('/e/:responderId/closedform', (context) =>
      context.html(
        renderMessagePage('This form is closed', 'It is no longer accepting responses.'),
      ),
    )
    .get('/:formId/edit', (context) => {
      const file = state.filesById.get(context.req.param('formId'));
      return file
        ? context.html(renderEditorPage(state.model.getForm(file.formId), file.responsesById.size))
        : renderNotFound(context);
    });
}
