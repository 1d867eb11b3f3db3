import type { SharedSlot } from "../codes/sharedTimetable";
import { doSlotsOverlap } from "../schedule/overlaps";
import { isInBatch } from "../schedule/schedule";
import { listNamedSlots } from "../schedule/slotDrafts";
import type { AppData } from "../schema";

export interface Clash {
  subjectName: string;
  slot: SharedSlot;
  otherSubjectName: string;
}

/** The overlaps that an import adds to the student's own week, each pair once. */
export function listClashes(before: AppData, after: AppData): Clash[] {
  const existingSlots = new Set(
    before.slots.map((slot) => slot.id + slot.weekday + slot.start + slot.end),
  );
  const slots = listNamedSlots(after).filter((slot) => isInBatch(slot, after.semester.batch));

  // Imported slots are appended, so each is compared with the slots before it.
  return slots.flatMap((slot, index) => {
    if (existingSlots.has(slot.id + slot.weekday + slot.start + slot.end)) return [];
    const overlapping = slots.slice(0, index).filter((other) => doSlotsOverlap(slot, other));
    return overlapping.map((other) => ({
      subjectName: slot.subjectName,
      slot,
      otherSubjectName: other.subjectName,
    }));
  });
}
