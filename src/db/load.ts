import * as v from "valibot";
import type { IsoDate } from "../domain/dates";
import {
  AppDataSchema,
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  type AppData,
} from "../domain/schema";
import { createInitialData } from "../domain/semester/initialData";
import { findMissingSubjectIds } from "../domain/subjects/lookup";
import type { KeyValueStorage } from "../types/device";
import { FORMAT_VERSION, getStorageKey, type StoredName } from "./keys";

export interface LoadResult {
  /** Every readable collection, with initial values for the missing and the unreadable. */
  data: AppData;
  /** The collections of `data` that their own storage key already holds. */
  storedData: Partial<AppData>;
  unreadableNames: StoredName[];
  hasJournal: boolean;
  hasVersion: boolean;
  isNewerFormat: boolean;
}

const VersionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
const JournalSchema = v.partial(AppDataSchema);

/** Reads every key once. It never writes and never rejects. */
export async function loadStoredData(
  storage: KeyValueStorage,
  today: IsoDate,
): Promise<LoadResult> {
  const unreadableNames = new Set<StoredName>();

  async function readValue<Value>(
    name: StoredName,
    schema: v.GenericSchema<unknown, Value>,
  ): Promise<Value | null> {
    try {
      const json = await storage.get(getStorageKey(name));
      return json === null ? null : v.parse(schema, JSON.parse(json), { abortEarly: true });
    } catch {
      unreadableNames.add(name);
      return null;
    }
  }

  const [version, journal] = await Promise.all([
    readValue("version", VersionSchema),
    readValue("journal", JournalSchema),
  ]);

  // The journal holds a change that was interrupted, so it supersedes the collections it names.
  const storedData: Partial<AppData> = {};
  await Promise.all(
    COLLECTION_NAMES.filter((name) => !journal?.[name]).map(async (name) => {
      const value = await readValue<unknown>(name, COLLECTION_SCHEMAS[name]);
      if (value !== null) Object.assign(storedData, { [name]: value });
    }),
  );

  const data = { ...createInitialData(today), ...storedData, ...journal };
  if (findMissingSubjectIds(data).length > 0) unreadableNames.add("subjects");

  return {
    data,
    storedData,
    unreadableNames: [...unreadableNames],
    hasJournal: journal !== null || unreadableNames.has("journal"),
    hasVersion: version !== null,
    isNewerFormat: version !== null && version > FORMAT_VERSION,
  };
}
