import { dropWhile, sumBy } from 'es-toolkit';
import { useRef, useState } from 'react';

const ESTIMATED_ROW_HEIGHT = 160;

export interface RowLayout {
  /** Whether a row of estimated height precedes a measured one, which it will then displace. */
  hasSkippedRows: boolean;
  isRowMeasured(itemId: string): boolean;
  getItemLayout(data: unknown, index: number): { index: number; offset: number; length: number };
  setHeaderHeight(height: number): void;
  setRowHeight(itemId: string, height: number): void;
}

/** Estimates each row until it is measured, so that the list can skip to any row. */
export function useRowLayout(itemIds: readonly string[]): RowLayout {
  const headerHeightRef = useRef(0);
  const [heightById] = useState(() => new Map<string, number>());
  const [hasSkippedRows, setHasSkippedRows] = useState(false);

  function isRowMeasured(itemId: string): boolean {
    return heightById.has(itemId);
  }

  function sumRowHeights(startIndex: number, endIndex: number): number {
    const rowIds = itemIds.slice(startIndex, endIndex);
    return sumBy(rowIds, (itemId) => heightById.get(itemId) ?? ESTIMATED_ROW_HEIGHT);
  }

  return {
    hasSkippedRows,
    isRowMeasured,
    getItemLayout: (_data, index) => ({
      index,
      offset: headerHeightRef.current + sumRowHeights(0, index),
      length: sumRowHeights(index, index + 1),
    }),
    setHeaderHeight: (height) => {
      headerHeightRef.current = height;
    },
    setRowHeight: (itemId, height) => {
      heightById.set(itemId, height);
      setHasSkippedRows(dropWhile(itemIds, isRowMeasured).some(isRowMeasured));
    },
  };
}
