type OAuthErrorCode =
  | 'invalid_request'
  | 'invalid_client'
  | 'invalid_scope'
  | 'invalid_grant'
  | 'invalid_token'
  | 'redirect_uri_mismatch'
  | 'unsupported_grant_type';

export class OAuthError extends Error {
  readonly code: OAuthErrorCode;

  constructor(code: OAuthErrorCode, message: string) {
    super(message);
    this.name = 'OAuthError';
    this.code = code;
  }
}

export function assertOAuthRule(
  condition: unknown,
  code: OAuthErrorCode,
  message: string,
): asserts condition {
  if (!condition) {
    throw new OAuthError(code, message);
  }
}
