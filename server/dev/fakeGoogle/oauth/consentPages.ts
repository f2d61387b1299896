import { html } from 'hono/html';

import type { Account } from '../accounts';
import { getFileName } from '../drive/formFiles';
import type { GoogleState } from '../googleState';
import { renderPage, type Html } from '../pages/pageLayout';
import { DEMO_PROFILES } from '../samples/demoAccounts';
import type { AuthorizationRequest } from './authorizationRequest';
import { listPickableFiles } from './consent';
import { DENIABLE_SCOPE_LABELS } from './scopes';

function renderActions(action: string, label: string): Html {
  return html`<div class="actions">
    <button name="action" value="${action}">${label}</button>
    <button name="action" value="cancel" class="secondary" formnovalidate>Cancel</button>
  </div>`;
}

export function renderAccountChooser(state: GoogleState, unknownEmail?: string): Html {
  const demoButtons = DEMO_PROFILES.filter(({ email }) => state.accountsByEmail.has(email)).map(
    ({ email, displayName, summary }) =>
      html`<button class="account" name="email" value="${email}" aria-label="${displayName}">
        ${displayName}<small>${email} · ${summary}</small>
      </button>`,
  );
  return renderPage(
    'Choose an account',
    html`<section>
      <h1>Choose an account</h1>
      <p>to sign in to Formfold. Accounts and forms are reset each time the dev server starts.</p>
      <form method="post">
        ${demoButtons}
        <button class="account" name="action" value="createAccount" aria-label="New empty account">
          New empty account<small>Starts with no forms</small>
        </button>
      </form>
      <form method="post">
        <label for="email">E-mail address</label>
        <input id="email" name="email" type="email" value="${unknownEmail}" required />
        ${unknownEmail && html`<p class="error" role="alert">No account has that address.</p>`}
        ${renderActions('selectAccount', 'Next')}
      </form>
    </section>`,
  );
}

function renderApprovalPage(title: string, account: Account, fields: Html | Html[]): Html {
  return renderPage(
    title,
    html`<section>
        <h1>${title}</h1>
        <p>${account.displayName} · ${account.email}</p>
        <form method="post">${fields} ${renderActions('approve', 'Continue')}</form>
      </section>
      <form method="post">
        <button name="action" value="switchAccount" class="secondary">Use another account</button>
      </form>`,
  );
}

export function renderConsentPage({ scopes }: AuthorizationRequest, account: Account): Html {
  const checkboxes = [...DENIABLE_SCOPE_LABELS]
    .filter(([scope]) => scopes.includes(scope))
    .map(
      ([scope, label]) =>
        html`<label
          ><input type="checkbox" name="scope" value="${scope}" checked />${label}</label
        >`,
    );
  return renderApprovalPage('Formfold wants access to your account', account, checkboxes);
}

export function renderPickerPage(
  state: GoogleState,
  request: AuthorizationRequest,
  account: Account,
): Html {
  const radioButtons = listPickableFiles(state, request, account).map(
    (file) =>
      html`<label>
        <input type="radio" name="fileId" value="${file.formId}" required />
        ${getFileName(state, file)}
      </label>`,
  );
  const fields = radioButtons.length > 0 ? radioButtons : html`<p>There is no form to choose.</p>`;
  return renderApprovalPage('Choose a file for Formfold', account, fields);
}
