import { toStorageEntries } from "../dev/samples/storeSample";
import type { AppData } from "../src/domain/schema";

/** In-memory KeyValueStorage. It rejects every write after `remainingWriteCount` more succeed. */
export function createMemoryStorage(data?: AppData) {
  const storage = {
    values: new Map(data && toStorageEntries(data)),
    writtenKeys: [] as string[],
    remainingWriteCount: Infinity,
    rejectsReads: false,
    async get(key: string) {
      if (storage.rejectsReads) throw new Error(`get("${key}") rejected`);
      return storage.values.get(key) ?? null;
    },
    async set(key: string, value: string) {
      recordWrite(key);
      storage.values.set(key, value);
    },
    async remove(key: string) {
      recordWrite(key);
      storage.values.delete(key);
    },
  };

  function recordWrite(key: string) {
    if (storage.remainingWriteCount <= 0) throw new Error(`Write to "${key}" rejected`);
    storage.remainingWriteCount -= 1;
    storage.writtenKeys.push(key);
  }

  return storage;
}
