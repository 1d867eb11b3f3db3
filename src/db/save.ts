import { COLLECTION_NAMES, type AppData, type CollectionName } from "../domain/schema";
import type { KeyValueStorage } from "../types/device";
import { FORMAT_VERSION, getStorageKey } from "./keys";
import type { LoadResult } from "./load";
import { copyUnreadableValues } from "./recovery";

/** Resolves once storage holds `data`. After a rejection, any later call completes the work. */
export type SaveData = (data: AppData) => Promise<void>;

/**
 * Saves run in one queue and write the collections whose reference changed. A change to several
 * is written under the journal key first, which makes it atomic: the next load finishes it.
 */
export function createSaveQueue(storage: KeyValueStorage, loadResult: LoadResult): SaveData {
  // Cleared only by a complete save, so each journal covers all that the previous journal did.
  const dirtyNames = new Set<CollectionName>();
  let previousData = loadResult.storedData;
  let hasJournal = loadResult.hasJournal;
  let isStoragePrepared = false;
  let queue = Promise.resolve();

  async function prepareStorage(): Promise<void> {
    await copyUnreadableValues(storage, loadResult.unreadableNames);
    if (!loadResult.hasVersion) await storage.set(getStorageKey("version"), String(FORMAT_VERSION));
    isStoragePrepared = true;
  }

  async function writeData(data: AppData): Promise<void> {
    if (loadResult.isNewerFormat) {
      throw new Error(`Stored format is newer than version ${FORMAT_VERSION} and is read-only`);
    }
    if (!isStoragePrepared) await prepareStorage();

    for (const name of COLLECTION_NAMES) {
      if (data[name] !== previousData[name]) dirtyNames.add(name);
    }
    previousData = data;

    hasJournal ||= dirtyNames.size > 1;
    if (hasJournal) {
      const journal = Object.fromEntries([...dirtyNames].map((name) => [name, data[name]]));
      await storage.set(getStorageKey("journal"), JSON.stringify(journal));
    }
    for (const name of dirtyNames) {
      await storage.set(getStorageKey(name), JSON.stringify(data[name]));
    }
    if (hasJournal) await storage.remove(getStorageKey("journal"));

    hasJournal = false;
    dirtyNames.clear();
  }

  return (data) => {
    // Serialising a large collection takes a frame or more, so the change is drawn first.
    const nextTask = new Promise((resolve) => setTimeout(resolve, 0));
    const save = Promise.all([queue, nextTask]).then(() => writeData(data));
    queue = save.catch(() => undefined);
    return save;
  };
}
