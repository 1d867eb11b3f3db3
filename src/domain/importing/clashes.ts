import type { SharedSlot } from "../codes/sharedTimetable";
import { doSlotsOverlap } from "../schedule/overlaps";
import { isInBatch } from "../schedule/schedule";
import { listNamedSlots } from "../schedule/slotDrafts";
import type { AppData, Slot } from "../schema";

export interface Clash {
  subjectName: string;
  slot: SharedSlot;
  otherSubjectName: string;
}

/** The id alone is not enough: a new slot can take the id of one that the import removed. */
function getSlotKey({ id, weekday, start, end }: Slot): string {
  return `${id} ${weekday} ${start} ${end}`;
}

/** The overlaps that an import adds to the student's own week, each pair once. */
export function listClashes(before: AppData, after: AppData): Clash[] {
  const existingKeys = new Set(before.slots.map(getSlotKey));
  const slots = listNamedSlots(after).filter((slot) => isInBatch(slot, after.semester.batch));

  // Imported slots are appended, so each is compared with the slots before it.
  return slots.flatMap((slot, index) => {
    if (existingKeys.has(getSlotKey(slot))) return [];
    const overlapping = slots.slice(0, index).filter((other) => doSlotsOverlap(slot, other));
    return overlapping.map((other) => ({
      subjectName: slot.subjectName,
      slot,
      otherSubjectName: other.subjectName,
    }));
  });
}
