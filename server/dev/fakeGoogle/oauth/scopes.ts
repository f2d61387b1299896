const SCOPE_PREFIX = 'https://www.googleapis.com/auth/';

export const SCOPES = {
  openid: 'openid',
  profile: `${SCOPE_PREFIX}userinfo.profile`,
  email: `${SCOPE_PREFIX}userinfo.email`,
  drive: `${SCOPE_PREFIX}drive`,
  driveFile: `${SCOPE_PREFIX}drive.file`,
  driveReadonly: `${SCOPE_PREFIX}drive.readonly`,
  driveMetadata: `${SCOPE_PREFIX}drive.metadata`,
  driveMetadataReadonly: `${SCOPE_PREFIX}drive.metadata.readonly`,
  formsBody: `${SCOPE_PREFIX}forms.body`,
  formsBodyReadonly: `${SCOPE_PREFIX}forms.body.readonly`,
  formsResponsesReadonly: `${SCOPE_PREFIX}forms.responses.readonly`,
};

/** The consent page's label for each scope that a user can deny. Sign-in scopes cannot be denied. */
export const DENIABLE_SCOPE_LABELS: ReadonlyMap<string, string> = new Map([
  [SCOPES.drive, 'See, edit, create and delete all your Drive files'],
  [SCOPES.driveFile, 'See, edit, create and delete only the Drive files you use with this app'],
  [SCOPES.driveReadonly, 'See and download all your Drive files'],
  [SCOPES.driveMetadata, 'Manage information about your Drive files'],
  [SCOPES.driveMetadataReadonly, 'See information about your Drive files'],
  [SCOPES.formsBody, 'See, edit, create and delete all your forms'],
  [SCOPES.formsBodyReadonly, 'See all your forms'],
  [SCOPES.formsResponsesReadonly, 'See all responses to your forms'],
]);

/** Google accepts `profile` and `email`, and reports them by their full names. */
export function expandScopeAlias(scope: string): string {
  return scope === 'profile' || scope === 'email' ? SCOPES[scope] : scope;
}

/** The control API also accepts a scope without its prefix, such as `drive.file`. */
export function expandScopeName(name: string): string {
  const prefixedScope = `${SCOPE_PREFIX}${name}`;
  return DENIABLE_SCOPE_LABELS.has(prefixedScope) ? prefixedScope : expandScopeAlias(name);
}
