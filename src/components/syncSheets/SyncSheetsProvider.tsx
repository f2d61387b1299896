import type { ReactNode } from 'react';

export function SyncSheetsProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
