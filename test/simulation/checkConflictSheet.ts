import assert from 'node:assert/strict';

import type { ConflictSummary } from '../../src/domain/changes/summarizeConflict';
import { LIST_WIDE_FACT_PATTERN, type Reapply } from './checkReapply';

/** Checks that the sheet showed an overlap for each item in which Reapply lost an online change. */
export function checkConflictSheet(
  { overlaps }: ConflictSummary,
  { base, remote, result }: Reapply,
) {
  const announcedItemIds = overlaps.flatMap(({ remoteChange }) =>
    'item' in remoteChange ? remoteChange.item.itemId : [],
  );
  for (const [path, value] of remote) {
    const itemId = /^\/items\/(\w+)\//.exec(path)?.[1];
    const isOverwritten =
      value !== base.get(path) &&
      value !== result.get(path) &&
      !LIST_WIDE_FACT_PATTERN.test(`${path}=${value}`);
    assert(
      !itemId || !isOverwritten || announcedItemIds.includes(itemId),
      `Reapply overwrote ${path}, which the Conflict sheet did not announce`,
    );
  }
}
