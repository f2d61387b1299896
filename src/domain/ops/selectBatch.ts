import { isQuestionItem } from '../forms/questions';
import type { Item } from '../forms/types';
import { getUploadUri } from './images';
import { listBranchTargetIds } from './repairItem';
import type { Op, PendingOp } from './types';

/** More uploads than this might not finish within the request timeout on a slow connection. */
const MAX_UPLOADS_PER_BATCH = 1;

/** The part of the form that an op writes, and the other parts that its validity depends on. */
interface OpScope {
  writtenKey: string;
  readKeys: string[];
}

/** The ids of the ops to send next: those that have not failed and depend on none that has. */
export function selectBatch(pendingOps: readonly PendingOp[]): string[] {
  const opIds: string[] = [];
  const blockedScopes: OpScope[] = [];
  let uploadCount = 0;
  for (const { opId, op, errorCode } of pendingOps) {
    const scope = getOpScope(op);
    if (errorCode !== null || blockedScopes.some((blocked) => areDependent(blocked, scope))) {
      blockedScopes.push(scope);
      continue;
    }
    uploadCount += getUploadUri(op) === undefined ? 0 : 1;
    if (uploadCount > MAX_UPLOADS_PER_BATCH) {
      break;
    }
    opIds.push(opId);
  }
  return opIds;
}

function areDependent(left: OpScope, right: OpScope): boolean {
  return (
    left.writtenKey === right.writtenKey ||
    left.readKeys.includes(right.writtenKey) ||
    right.readKeys.includes(left.writtenKey)
  );
}

function getOpScope(op: Op): OpScope {
  switch (op.type) {
    case 'updateFormInfo':
      return { writtenKey: 'info', readKeys: [] };
    case 'updateSettings':
      return { writtenKey: 'settings', readKeys: [] };
    case 'moveItem':
      return { writtenKey: op.itemId, readKeys: [] };
    case 'updateItem':
      return { writtenKey: op.itemId, readKeys: [op.oldItem, op.newItem].flatMap(listReadKeys) };
    case 'createItem':
    case 'deleteItem':
      return { writtenKey: op.itemId, readKeys: listReadKeys(op.item) };
  }
}

/** The quiz setting decides whether a question has grading, which its other fields must agree with. */
function listReadKeys(item: Item): string[] {
  return [...listBranchTargetIds(item), ...(isQuestionItem(item) ? ['settings'] : [])];
}
