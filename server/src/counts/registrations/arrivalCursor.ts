export interface ResponseArrival {
  responseId: string;
  /** Epoch milliseconds. An edit does not change it. */
  createTime: number;
}

/** Separates counted responses from new ones without storing every response id. */
export interface ArrivalCursor {
  lastResponseCreateTime: number;
  /** The counted responses within OVERLAP_MS of lastResponseCreateTime. */
  recentResponses: ResponseArrival[];
}

export interface CursorAdvance {
  cursor: ArrivalCursor;
  arrivalCount: number;
}

export const INITIAL_CURSOR: ArrivalCursor = { lastResponseCreateTime: 0, recentResponses: [] };

// Responses can share a createTime, and pages come in arbitrary order, so a check can list a
// response and miss an older one that was submitted while the check ran.
const OVERLAP_MS = 30_000;

export function advanceCursor(
  cursor: ArrivalCursor,
  responses: readonly ResponseArrival[],
): CursorAdvance {
  const countedIds = new Set(cursor.recentResponses.map(({ responseId }) => responseId));
  const arrivals = responses
    .filter(({ createTime }) => createTime >= cursor.lastResponseCreateTime - OVERLAP_MS)
    .filter(({ responseId }) => !countedIds.has(responseId))
    .map(({ responseId, createTime }) => ({ responseId, createTime }));
  const lastResponseCreateTime = arrivals.reduce(
    (latestTime, { createTime }) => Math.max(latestTime, createTime),
    cursor.lastResponseCreateTime,
  );
  const recentResponses = [...cursor.recentResponses, ...arrivals].filter(
    ({ createTime }) => createTime >= lastResponseCreateTime - OVERLAP_MS,
  );
  return { cursor: { lastResponseCreateTime, recentResponses }, arrivalCount: arrivals.length };
}
