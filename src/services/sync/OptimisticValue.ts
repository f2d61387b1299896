import { Mutex } from 'async-mutex';

import { StorageError } from '../../db/database';

interface OptimisticValueOptions<Value> {
  writeValue: (storedValue: Value, value: Value) => Promise<void>;
  onChange: () => void;
}

/**
 * A value that changes in memory at once and is then written to disk. Each write stores the latest
 * value, so slow storage builds no backlog. A failed write restores the stored value and also fails
 * the later changes, which were derived from the lost one.
 */
export class OptimisticValue<Value> {
  private currentValue: Value;
  private storedValue: Value;
  private currentVersion = 0;
  private storedVersion = 0;
  private rollbackCount = 0;
  private readonly writeLock = new Mutex();
  private readonly options: OptimisticValueOptions<Value>;

  constructor(storedValue: Value, options: OptimisticValueOptions<Value>) {
    this.currentValue = storedValue;
    this.storedValue = storedValue;
    this.options = options;
  }

  get value(): Value {
    return this.currentValue;
  }

  async setValue(value: Value): Promise<void> {
    this.currentValue = value;
    this.currentVersion += 1;
    const { rollbackCount, currentVersion: version } = this;
    const write = this.writeLock.runExclusive(async () => {
      if (rollbackCount !== this.rollbackCount) {
        throw new StorageError('an earlier write was rolled back');
      }
      if (this.storedVersion < version) {
        await this.writeOrRollBack();
      }
    });
    this.options.onChange();
    await write;
  }

  private async writeOrRollBack(): Promise<void> {
    const { currentValue, currentVersion } = this;
    try {
      await this.options.writeValue(this.storedValue, currentValue);
      this.storedValue = currentValue;
      this.storedVersion = currentVersion;
    } catch (error) {
      this.rollbackCount += 1;
      this.currentValue = this.storedValue;
      this.options.onChange();
      throw error;
    }
  }
}
