import type { Database } from '../../db/database';
import {
  deleteResponses,
  replaceResponseCursor,
  replaceResponses,
  selectResponseCursor,
  selectResponsePage,
} from '../../db/responsesRepository';
import type { CompactResponse } from '../../domain/responses/compactResponse';
import { isSameResponse } from '../../domain/responses/responseChanges';
import { sortOldestFirst } from '../../domain/responses/responseOrder';

/** One form's responses in SQLite, with a copy in memory that changes only after a commit. */
export class ResponseCache {
  /** Oldest first. The array is replaced only when its content changes. */
  responses: readonly CompactResponse[] = [];
  /** Every response submitted before this time is cached; `null` until a download has finished. */
  cursor: number | null = null;
  private readonly responsesById = new Map<string, CompactResponse>();

  private constructor(
    private readonly database: Database,
    private readonly localId: string,
  ) {}

  /** Reads a page per query, so that an edit never waits long for the database's lock. */
  static async load(database: Database, localId: string): Promise<ResponseCache> {
    const cache = new ResponseCache(database, localId);
    let lastResponseId: string | undefined = '';
    while (lastResponseId !== undefined) {
      const afterResponseId: string = lastResponseId;
      const page = await database.runQuery((connection) =>
        selectResponsePage(connection, localId, afterResponseId),
      );
      page.forEach((response) => cache.responsesById.set(response.responseId, response));
      lastResponseId = page.at(-1)?.responseId;
    }
    cache.cursor = await database.runQuery((connection) =>
      selectResponseCursor(connection, localId),
    );
    cache.sortResponses();
    return cache;
  }

  /** Writes the responses of `page` that are new or changed. */
  async savePage(page: readonly CompactResponse[]): Promise<void> {
    const changedResponses = page.filter(
      (response) => !isSameResponse(this.responsesById.get(response.responseId), response),
    );
    if (changedResponses.length === 0) {
      return;
    }
    await this.database.runTransaction((connection) =>
      replaceResponses(connection, this.localId, changedResponses),
    );
    changedResponses.forEach((response) => this.responsesById.set(response.responseId, response));
    this.sortResponses();
  }

  async completeDownload(cursor: number, deletedIds: readonly string[]): Promise<void> {
    if (cursor === this.cursor && deletedIds.length === 0) {
      return;
    }
    await this.database.runTransaction(async (connection) => {
      await deleteResponses(connection, this.localId, deletedIds);
      await replaceResponseCursor(connection, this.localId, cursor);
    });
    this.cursor = cursor;
    if (deletedIds.length > 0) {
      deletedIds.forEach((responseId) => this.responsesById.delete(responseId));
      this.sortResponses();
    }
  }

  private sortResponses(): void {
    this.responses = sortOldestFirst([...this.responsesById.values()]);
  }
}
