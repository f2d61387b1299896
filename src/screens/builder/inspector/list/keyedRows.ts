export interface KeyedRow {
  key: number;
  label: string;
}

/**
 * Google's options have no ids. A row keeps its key, and so its focus, if its label is unchanged
 * (it may have moved) or if it was renamed in place.
 */
export function assignRowKeys(
  previousRows: readonly KeyedRow[],
  labels: readonly string[],
): KeyedRow[] {
  const unmatchedRows = new Set(previousRows);
  const rowByLabel = new Map(previousRows.map((row) => [row.label, row]));
  let lastKey = Math.max(0, ...previousRows.map((row) => row.key));

  function claimKey(row: KeyedRow | undefined): number | undefined {
    return row && unmatchedRows.delete(row) ? row.key : undefined;
  }

  const keysByLabel = labels.map((label, index) =>
    claimKey(previousRows[index]?.label === label ? previousRows[index] : rowByLabel.get(label)),
  );
  return labels.map((label, index) => ({
    key: keysByLabel[index] ?? claimKey(previousRows[index]) ?? ++lastKey,
    label,
  }));
}
