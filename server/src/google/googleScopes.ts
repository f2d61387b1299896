const SCOPE_PREFIX = 'https://www.googleapis.com/auth/';

export const DRIVE_FILE_SCOPE = `${SCOPE_PREFIX}drive.file`;
export const IDENTITY_SCOPES = ['openid', 'profile'];
export const EDIT_SCOPES = [DRIVE_FILE_SCOPE, `${SCOPE_PREFIX}forms.body`];
export const BROWSE_SCOPES = [
  `${SCOPE_PREFIX}drive.metadata.readonly`,
  `${SCOPE_PREFIX}forms.responses.readonly`,
];
