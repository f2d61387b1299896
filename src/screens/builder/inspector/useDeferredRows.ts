import { useDeferredValue } from 'react';

/** More rows than fit on a screen. */
const IMMEDIATE_ROW_COUNT = 15;

/** Mounts the first new rows at once and the rest in a background render. */
export function useDeferredRows<Row>(rows: readonly Row[]): Row[] {
  const deferredRowCount = useDeferredValue(rows.length, 0);
  return rows.slice(0, deferredRowCount + IMMEDIATE_ROW_COUNT);
}
