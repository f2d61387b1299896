import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

/** The `localId` of the form that the surrounding screen shows. */
export const FormContext = createContext<string | null>(null);

export function useFormLocalId(): string {
  return useRequiredContext(FormContext, 'FormContext');
}
