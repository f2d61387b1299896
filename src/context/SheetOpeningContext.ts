import { createContext } from 'react';

/** True inside a sheet until its opening animation has ended. */
export const SheetOpeningContext = createContext(false);
