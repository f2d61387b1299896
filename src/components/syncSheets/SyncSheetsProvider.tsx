import { createContext, type ReactElement, type ReactNode, useEffect } from 'react';

import { useRequiredContext } from '../../context/useRequiredContext';
import { useFormState } from '../../hooks/forms/useFormState';
import { useSheet } from '../../hooks/useSheet';
import { ConflictSheet } from './ConflictSheet';
import { SyncSheet } from './SyncSheet';
import { useConflictPrompt } from './useConflictPrompt';

const OpenSyncSheetContext = createContext<(() => void) | null>(null);

/** Holds one Sync sheet and one Conflict sheet for all tabs of a form. */
export function SyncSheetsProvider({ children }: { children: ReactNode }): ReactElement {
  const syncSheet = useSheet();
  const conflictSheet = useSheet();
  const hasConflict = useFormState((state) => state.syncState === 'conflict');
  useConflictPrompt(conflictSheet);

  // "Sync now" can end in a conflict, whose sheet opens once this one has closed.
  useEffect(() => {
    if (hasConflict && syncSheet.isOpen) {
      syncSheet.close();
    }
  }, [hasConflict, syncSheet]);

  return (
    <OpenSyncSheetContext value={hasConflict ? conflictSheet.open : syncSheet.open}>
      {children}
      <SyncSheet control={syncSheet} />
      <ConflictSheet control={conflictSheet} />
    </OpenSyncSheetContext>
  );
}

/** Opens the Conflict sheet during a conflict, and the Sync sheet otherwise. */
export function useOpenSyncSheet(): () => void {
  return useRequiredContext(OpenSyncSheetContext, 'OpenSyncSheetContext');
}
