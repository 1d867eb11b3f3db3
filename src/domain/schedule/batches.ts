import { removeDuplicates } from "../collections";
import { getLatestDate, type IsoDate } from "../dates";
import type { AppData, Slot } from "../schema";
import { getEffectiveDate, getLastSessionDate } from "./slotHistory";

export function listBatches(slots: readonly Pick<Slot, "batch">[]): string[] {
  return removeDuplicates(slots.map((slot) => slot.batch))
    .filter((batch) => batch !== "")
    .sort();
}

/**
 * Moves the student to `batch`. In a subject with sessions from any batch, the new batch's slots
 * start today or after the last such session, so that no past week gains a second lab.
 */
export function setStudentBatch(data: AppData, batch: string, today: IsoDate): AppData {
  if (batch === data.semester.batch) return data;

  const slots = data.slots.map((slot) => {
    if (slot.batch === "" || slot.batch !== batch) return slot;
    const batchSlots = data.slots.filter(
      (other) => other.subjectId === slot.subjectId && other.batch !== "",
    );
    if (getLastSessionDate(data, batchSlots) === null) return slot;
    return { ...slot, from: getLatestDate(getEffectiveDate(data, batchSlots, today), slot.from) };
  });
  return { ...data, slots, semester: { ...data.semester, batch } };
}
