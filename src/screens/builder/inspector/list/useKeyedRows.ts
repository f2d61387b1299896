import { useState } from 'react';

import { assignRowKeys, type KeyedRow } from './keyedRows';

/** The result keeps its identity while `labels` has the same contents. */
export function useKeyedRows(labels: readonly string[]): KeyedRow[] {
  const [rows, setRows] = useState(() => assignRowKeys([], labels));
  if (rows.length === labels.length && rows.every((row, index) => row.label === labels[index])) {
    return rows;
  }
  const newRows = assignRowKeys(rows, labels);
  setRows(newRows);
  return newRows;
}
