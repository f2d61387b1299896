import type { Account } from '../../src/lib/api/sessionApi';

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    sub: 'teacher',
    displayName: 'Demo Teacher',
    scopes: [],
    broadDriveGranted: false,
    ...overrides,
  };
}
