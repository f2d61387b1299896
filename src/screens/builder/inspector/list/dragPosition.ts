export interface DragPosition {
  index: number;
  targetIndex: number;
  /** The dragged row's translation, limited to the list. */
  offset: number;
  rowHeight: number;
}

/** A neighbour gives way once the dragged row covers half of it. */
export function getDragPosition(
  rowHeights: readonly number[],
  index: number,
  translation: number,
): DragPosition {
  'worklet';
  const direction = translation < 0 ? -1 : 1;
  const neighborHeights =
    direction < 0 ? rowHeights.slice(0, index).reverse() : rowHeights.slice(index + 1);
  let maxDistance = 0;
  let passedRowCount = 0;
  for (const height of neighborHeights) {
    if (Math.abs(translation) > maxDistance + height / 2) {
      passedRowCount += 1;
    }
    maxDistance += height;
  }
  return {
    index,
    targetIndex: index + direction * passedRowCount,
    offset: direction * Math.min(Math.abs(translation), maxDistance),
    rowHeight: rowHeights[index] ?? 0,
  };
}

/** The translation with which the row at `rowIndex` makes room for the dragged row. */
export function getRowShift(
  { index, targetIndex, rowHeight }: DragPosition,
  rowIndex: number,
): number {
  'worklet';
  if (rowIndex > index && rowIndex <= targetIndex) {
    return -rowHeight;
  }
  return rowIndex < index && rowIndex >= targetIndex ? rowHeight : 0;
}
