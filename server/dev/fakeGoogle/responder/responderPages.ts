import { html } from 'hono/html';

import { collectsEmail, listQuestions } from '../forms/formQueries';
import type { Form, Item } from '../forms/formSchemas';
import { renderPage, type Html } from '../pages/pageLayout';
import {
  EMAIL_FIELD_NAME,
  getEntryName,
  getOtherEntryName,
  HISTORY_FIELD_NAME,
  lacksRequiredAnswer,
} from './entryFields';
import { renderItem } from './renderItem';
import { getCurrentSection, type ResponseDraft } from './responseDraft';

function renderFormPage({ info }: Form, description: string | undefined, content: Html): Html {
  const title = info?.title ?? 'Untitled form';
  return renderPage(
    title,
    html`<section>
        <h1>${title}</h1>
        ${description && html`<p>${description}</p>`}
      </section>
      ${content}`,
  );
}

function renderSectionHeading({ title, description }: Item): Html {
  return html`<h2>${title}</h2>
    <p>${description}</p>`;
}

function renderEmailField(fields: URLSearchParams): Html {
  return html`<section>
    <label for="email">E-mail address</label>
    <input
      id="email"
      type="email"
      name="${EMAIL_FIELD_NAME}"
      value="${fields.get(EMAIL_FIELD_NAME)}"
      required
    />
  </section>`;
}

/** Carries the history, and the answers and prefilled values of the other sections. */
function renderHiddenFields(
  { fields, sectionIndexes }: ResponseDraft,
  visibleNames: string[],
): Html[] {
  const carriedFields = [...fields].filter(
    ([name]) =>
      (name.startsWith('entry.') || name === EMAIL_FIELD_NAME) && !visibleNames.includes(name),
  );
  const historyFields = sectionIndexes.map((index) => [HISTORY_FIELD_NAME, index]);
  return [...carriedFields, ...historyFields].map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
}

export function renderSectionPage(draft: ResponseDraft, showsErrors: boolean): Html {
  const { form, fields, sections, sectionIndexes } = draft;
  const section = getCurrentSection(draft);
  const { pageBreak, items } = section;
  const showsEmailField = !pageBreak && collectsEmail(form);
  const visibleNames = items
    .flatMap(listQuestions)
    .flatMap((question) => [getEntryName(question), getOtherEntryName(question)])
    .concat(showsEmailField ? [EMAIL_FIELD_NAME] : []);
  const backButton = html`<button name="action" value="back" class="secondary" formnovalidate>
    Back
  </button>`;
  return renderFormPage(
    form,
    form.info?.description,
    html`<form method="post">
      ${renderHiddenFields(draft, visibleNames)} ${showsEmailField && renderEmailField(fields)}
      ${pageBreak && renderSectionHeading(pageBreak)}
      ${items.map((item) => renderItem(item, fields, showsErrors && lacksRequiredAnswer(fields, item)))}
      <div class="actions">
        <button>${section === sections.at(-1) ? 'Submit' : 'Next'}</button>
        ${sectionIndexes.length > 1 && backButton}
      </div>
    </form>`,
  );
}

export function renderConfirmationPage(form: Form): Html {
  const link = html`<a href="${form.responderUri}">Submit another response</a>`;
  return renderFormPage(form, 'Your response has been recorded.', link);
}

export function renderEditorPage(form: Form, responseCount: number): Html {
  const items = form.items?.map((item) =>
    item.pageBreakItem
      ? renderSectionHeading(item)
      : renderItem(item, new URLSearchParams(), false),
  );
  return renderFormPage(
    form,
    `The Google Forms editor would open here. This page is read-only.\nResponses: ${responseCount}`,
    html`<p><a href="${form.responderUri}">Respond to this form</a></p>
      <fieldset disabled>${items}</fieldset>`,
  );
}
