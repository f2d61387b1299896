interface QueueEntry<Call> {
  call: Call;
  sequenceNumber: number;
}

/**
 * A FIFO queue that exposes only each user's oldest call. A user's calls share a quota, so the
 * others cannot start sooner, and a scan skips a user's whole backlog in one step.
 */
export class CallQueue<Call extends { userSub: string }> {
  private readonly entriesByUserSub = new Map<string, QueueEntry<Call>[]>();
  private readonly headEntries: QueueEntry<Call>[] = [];
  private nextSequenceNumber = 0;

  /** Oldest first. */
  *iterateHeads(): Generator<Call> {
    for (const { call } of this.headEntries) {
      yield call;
    }
  }

  addCall(call: Call): void {
    const entry = { call, sequenceNumber: this.nextSequenceNumber++ };
    const userEntries = this.entriesByUserSub.get(call.userSub);
    if (userEntries) {
      userEntries.push(entry);
    } else {
      this.entriesByUserSub.set(call.userSub, [entry]);
      this.insertHead(entry);
    }
  }

  /** Returns whether `call` was in the queue. */
  deleteCall(call: Call): boolean {
    const userEntries = this.entriesByUserSub.get(call.userSub) ?? [];
    if (!removeEntry(userEntries, call)) {
      return false;
    }
    const wasHead = removeEntry(this.headEntries, call);
    const [nextEntry] = userEntries;
    if (nextEntry === undefined) {
      this.entriesByUserSub.delete(call.userSub);
    } else if (wasHead) {
      this.insertHead(nextEntry);
    }
    return true;
  }

  private insertHead(entry: QueueEntry<Call>): void {
    const previousIndex = this.headEntries.findLastIndex(
      ({ sequenceNumber }) => sequenceNumber < entry.sequenceNumber,
    );
    this.headEntries.splice(previousIndex + 1, 0, entry);
  }
}

function removeEntry<Call>(entries: QueueEntry<Call>[], call: Call): boolean {
  const index = entries.findIndex((entry) => entry.call === call);
  if (index === -1) {
    return false;
  }
  entries.splice(index, 1);
  return true;
}
