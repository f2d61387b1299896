import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, useState } from 'react';

import { isTransientError } from '../lib/api/ApiError';
import type { Account } from '../lib/api/sessionApi';
import type { AccountServices } from '../services/accountServices';
import type { ActiveSession } from '../services/session/sessionService';
import { useRequiredContext } from './useRequiredContext';

const AccountContext = createContext<ActiveSession<AccountServices> | null>(null);

interface AccountProviderProps {
  session: ActiveSession<AccountServices>;
  children: ReactNode;
}

/** Key it by account: each account gets its own query cache. */
export function AccountProvider({ session, children }: AccountProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <AccountContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext').account;
}

export function useAccountServices(): AccountServices {
  return useRequiredContext(AccountContext, 'AccountContext').services;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: (failureCount, error) => failureCount < 1 && isTransientError(error) },
      // A paused mutation would publish or invite later, when the user no longer expects it.
      mutations: { networkMode: 'always' },
    },
  });
}
