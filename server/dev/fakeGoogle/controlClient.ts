import type { Permission, PermissionBody } from './drive/permissionSchemas';
import type { Form } from './forms/formSchemas';
import type { AnswerValues, FormResponse, Submission } from './responses/responseSchemas';
import type { Watch } from './watches/watchSchemas';
import type {
  AccountProfile,
  AccountSettings,
  ConsentInput,
  FaultInput,
  FormImport,
  FormSummary,
  LoggedRequest,
  NewAccount,
} from './control/controlSchemas';

/** Google's JSON is validated on arrival, so callers can pass it in their own types. */
type FormImportInput = Omit<FormImport, 'form' | 'responses'> & {
  form: object;
  responses?: object[];
};

/**
 * Drives a running fake Google over HTTP. Every command concerns one account or one form, so
 * parallel tests can share an instance. It has no runtime imports, so either package can use it.
 */
export class ControlClient {
  private readonly googleUrl: string;

  constructor(googleUrl: string) {
    this.googleUrl = googleUrl;
  }

  createAccount(account: NewAccount = {}): Promise<AccountProfile> {
    return this.sendCommand('createAccount', account);
  }

  configureAccount(email: string, settings: AccountSettings): Promise<void> {
    return this.sendCommand('configureAccount', { email, settings });
  }

  issueTokens(
    email: string,
    scopes: readonly string[],
  ): Promise<{ accessToken: string; refreshToken: string }> {
    return this.sendCommand('issueTokens', { email, scopes });
  }

  expireAccessTokens(email: string): Promise<void> {
    return this.sendCommand('expireAccessTokens', { email });
  }

  /** Expires every token. Unlike `revokeGrant`, it keeps the scopes and the authorized files. */
  expireRefreshTokens(email: string): Promise<void> {
    return this.sendCommand('expireRefreshTokens', { email });
  }

  revokeGrant(email: string): Promise<void> {
    return this.sendCommand('revokeGrant', { email });
  }

  revokeScopes(email: string, scopes: readonly string[]): Promise<void> {
    return this.sendCommand('revokeScopes', { email, scopes });
  }

  /** Gives consent without a browser, and returns the callback URL. */
  approveAuthorization(authorizationUrl: string, consent: ConsentInput): Promise<string> {
    return this.sendCommand('approveAuthorization', { authorizationUrl, ...consent });
  }

  denyAuthorization(authorizationUrl: string): Promise<string> {
    return this.sendCommand('denyAuthorization', { authorizationUrl });
  }

  addFault(email: string, fault: FaultInput): Promise<void> {
    return this.sendCommand('addFault', { email, fault });
  }

  clearFaults(email: string): Promise<void> {
    return this.sendCommand('clearFaults', { email });
  }

  listRequests(email: string): Promise<LoggedRequest[]> {
    return this.sendCommand('listRequests', { email });
  }

  clearRequests(email: string): Promise<void> {
    return this.sendCommand('clearRequests', { email });
  }

  listForms(email: string): Promise<FormSummary[]> {
    return this.sendCommand('listForms', { email });
  }

  importForm(ownerEmail: string, formImport: FormImportInput): Promise<Form> {
    return this.sendCommand('importForm', { email: ownerEmail, formImport });
  }

  /** `revisionId` is per user: it is that of `email`, or else of the form's creator. */
  getForm(formId: string, email?: string): Promise<Form> {
    return this.sendCommand('getForm', { formId, email });
  }

  /** Applies `batchUpdate` requests as a co-editor. */
  editForm(formId: string, requests: object[]): Promise<Form> {
    return this.sendCommand('editForm', { formId, requests });
  }

  expireRevisions(formId: string): Promise<void> {
    return this.sendCommand('expireRevisions', { formId });
  }

  expireImageUrls(formId: string): Promise<void> {
    return this.sendCommand('expireImageUrls', { formId });
  }

  trashForm(formId: string): Promise<void> {
    return this.sendCommand('trashForm', { formId });
  }

  deleteForm(formId: string): Promise<void> {
    return this.sendCommand('deleteForm', { formId });
  }

  listPermissions(formId: string): Promise<Permission[]> {
    return this.sendCommand('listPermissions', { formId });
  }

  setPermission(formId: string, permission: PermissionBody): Promise<void> {
    return this.sendCommand('setPermission', { formId, permission });
  }

  shareForm(formId: string, email: string, role: 'writer' | 'reader'): Promise<void> {
    return this.setPermission(formId, { type: 'user', role, emailAddress: email });
  }

  /** `grantee` is an e-mail address, a domain or `anyone`. */
  unshareForm(formId: string, grantee: string): Promise<void> {
    return this.sendCommand('unshareForm', { formId, grantee });
  }

  /** Returns the responses in the order of their creation. */
  listResponses(formId: string): Promise<FormResponse[]> {
    return this.sendCommand('listResponses', { formId });
  }

  /** Generates the answers if `submission` has none. The form's publish state is not checked. */
  submitResponse(formId: string, submission: Submission = {}): Promise<FormResponse> {
    return this.sendCommand('submitResponse', { formId, submission });
  }

  generateResponses(formId: string, count: number, submission: Submission = {}): Promise<void> {
    return this.sendCommand('generateResponses', { formId, count, submission });
  }

  editResponse(formId: string, responseId: string, answers: AnswerValues): Promise<FormResponse> {
    return this.sendCommand('editResponse', { formId, responseId, answers });
  }

  regradeResponse(
    formId: string,
    responseId: string,
    grade: { questionId: string; score: number },
  ): Promise<FormResponse> {
    return this.sendCommand('regradeResponse', { formId, responseId, ...grade });
  }

  deleteResponse(formId: string, responseId: string): Promise<void> {
    return this.sendCommand('deleteResponse', { formId, responseId });
  }

  listWatches(formId: string): Promise<Watch[]> {
    return this.sendCommand('listWatches', { formId });
  }

  expireWatches(formId: string): Promise<void> {
    return this.sendCommand('expireWatches', { formId });
  }

  /** The one command that affects the whole instance. */
  setPushEndpoint(pushEndpoint: string): Promise<void> {
    return this.sendCommand('setPushEndpoint', { pushEndpoint });
  }

  private async sendCommand<Result>(command: string, parameters: object): Promise<Result> {
    const response = await fetch(`${this.googleUrl}/control/${command}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(parameters),
    });
    if (!response.ok) {
      throw new Error(`Control command ${command} failed: ${await response.text()}`);
    }
    // Validating the result would need the schemas as a runtime import.
    const { result } = (await response.json()) as { result: Result };
    return result;
  }
}

export function createControlClient(googleUrl: string): ControlClient {
  return new ControlClient(googleUrl);
}
