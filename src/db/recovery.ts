import type { AppData, Subject } from "../domain/schema";
import { createInitialData } from "../domain/semester/initialData";
import { findMissingSubjectIds } from "../domain/subjects/lookup";
import { getNextColor } from "../domain/subjects/subjectEdits";
import type { DateTime } from "../domain/times";
import type { KeyValueStorage } from "../types/device";
import { getStorageKey, getUnreadableCopyKey, type StoredName } from "./keys";
import type { LoadResult } from "./load";

async function copyUnreadableValue(storage: KeyValueStorage, name: StoredName): Promise<void> {
  // A key that storage still refuses to return cannot be copied, and must not block saving forever.
  const value = await storage.get(getStorageKey(name)).catch(() => null);

  for (let copyIndex = 1; ; copyIndex += 1) {
    const copyKey = getUnreadableCopyKey(name, copyIndex);
    // This read is not caught: while all reads fail, nothing may be overwritten.
    const existingCopy = await storage.get(copyKey);
    if (value === null || existingCopy === value) return;
    if (existingCopy === null) return storage.set(copyKey, value);
  }
}

export async function copyUnreadableValues(
  storage: KeyValueStorage,
  names: readonly StoredName[],
): Promise<void> {
  for (const name of names) await copyUnreadableValue(storage, name);
}

/** Gives orphaned slots and sessions a subject to rename, so that they still count. */
function recreateMissingSubjects(data: AppData, now: DateTime): AppData {
  const subjects: Subject[] = [...data.subjects];
  for (const id of findMissingSubjectIds(data)) {
    subjects.push({
      id,
      name: `Recovered subject ${subjects.length + 1}`,
      code: "",
      color: getNextColor(subjects),
      target: null,
      baseAttended: 0,
      baseHeld: 0,
      baseAsOf: null,
      createdAt: now.timestamp,
    });
  }
  return { ...data, subjects };
}

/** Valid data from what a failed load could read. */
export function recoverReadableData({ data, unreadableNames }: LoadResult, now: DateTime): AppData {
  const [firstSessionDate] = data.sessions.map((session) => session.date).sort();
  const isSemesterLost = unreadableNames.includes("semester");
  const { semester } =
    isSemesterLost && firstSessionDate ? createInitialData(firstSessionDate) : data;
  return recreateMissingSubjects({ ...data, semester }, now);
}
