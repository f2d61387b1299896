import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database, SqlConnection } from '../../db/database';

type RowWriter<Value> = (connection: SqlConnection, key: string, value: Value) => Promise<void>;

/** An observable copy of a table. It changes only after the write has committed. */
export class StoredMap<Value> {
  readonly store: StoreApi<ReadonlyMap<string, Value>>;
  private readonly lock = new Mutex();

  constructor(
    private readonly database: Database,
    rows: ReadonlyMap<string, Value>,
    private readonly writeRow: RowWriter<Value>,
  ) {
    this.store = createStore(() => rows);
  }

  getValue(key: string): Value | undefined {
    return this.store.getState().get(key);
  }

  listKeys(predicate: (value: Value) => boolean): string[] {
    return [...this.store.getState()].filter(([, value]) => predicate(value)).map(([key]) => key);
  }

  /** `getNewValue` receives the result of every earlier update. */
  updateValue(key: string, getNewValue: (oldValue: Value | undefined) => Value): Promise<void> {
    return this.lock.runExclusive(async () => {
      const oldValue = this.getValue(key);
      const newValue = getNewValue(oldValue);
      if (!isEqual(oldValue, newValue)) {
        await this.database.runTransaction((connection) =>
          this.writeRow(connection, key, newValue),
        );
        this.store.setState((rows) => new Map(rows).set(key, newValue), true);
      }
    });
  }
}
