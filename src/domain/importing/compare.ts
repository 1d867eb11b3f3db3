import type { SharedSlot, SharedSubject, SharedTimetable } from "../codes/sharedTimetable";
import { sortBy } from "../collections";
import { listOpenSlots } from "../schedule/slotDrafts";
import type { AppData, Slot, Subject } from "../schema";
import { getSubjectSessions } from "../subjects/lookup";
import { findSubjectByName } from "../subjects/names";

export type SlotChange =
  | { kind: "added"; after: SharedSlot }
  | { kind: "removed"; before: Slot }
  | { kind: "changed"; before: Slot; after: SharedSlot };

export type SubjectComparison =
  | { kind: "new"; shared: SharedSubject; probableDuplicate: Subject | undefined }
  | { kind: "changed" | "same"; shared: SharedSubject; subject: Subject; changes: SlotChange[] };

type SlotKeys = readonly (keyof SharedSlot)[];

const SCHEDULE_KEYS: SlotKeys = ["weekday", "start", "end", "weeks", "batch", "weight"];

/** From the strictest to the loosest. Two slots that agree on all the keys are the same class. */
const MATCHING_PASSES: readonly SlotKeys[] = [
  [...SCHEDULE_KEYS, "room", "block"],
  SCHEDULE_KEYS,
  ["weekday", "start", "batch"],
  ["weekday", "batch"],
  ["start", "batch"],
  ["batch"],
  ["weekday", "start"],
  [],
];

function agreeOnKeys(left: SharedSlot, right: SharedSlot, keys: SlotKeys): boolean {
  return keys.every((key) => left[key] === right[key]);
}

/** True when the slots differ at most in their room and block. */
export function haveSameSchedule(left: SharedSlot, right: SharedSlot): boolean {
  return agreeOnKeys(left, right, SCHEDULE_KEYS);
}

function diffSlots(ownSlots: readonly Slot[], sharedSlots: readonly SharedSlot[]): SlotChange[] {
  const unmatchedOwn = new Set(sortBy(ownSlots, (slot) => slot.weekday + slot.start));
  const unmatchedShared = new Set(sharedSlots);
  const changes: SlotChange[] = [];

  for (const [passIndex, keys] of MATCHING_PASSES.entries()) {
    for (const after of unmatchedShared) {
      const before = [...unmatchedOwn].find((slot) => agreeOnKeys(slot, after, keys));
      if (!before) continue;
      unmatchedOwn.delete(before);
      unmatchedShared.delete(after);
      if (passIndex > 0) changes.push({ kind: "changed", before, after });
    }
  }

  for (const before of unmatchedOwn) changes.push({ kind: "removed", before });
  for (const after of unmatchedShared) changes.push({ kind: "added", after });
  return changes;
}

/** An own subject with the same code and the same classes, under another spelling of the name. */
function findProbableDuplicate(data: AppData, shared: SharedSubject): Subject | undefined {
  if (shared.code === "" || shared.slots.length === 0) return undefined;
  return data.subjects.find(
    ({ id, code }) =>
      code === shared.code && diffSlots(listOpenSlots(data, id), shared.slots).length === 0,
  );
}

/** One comparison for each subject in the code, in the code's order. */
export function compareTimetable(data: AppData, timetable: SharedTimetable): SubjectComparison[] {
  return timetable.subjects.map((shared) => {
    const subject = findSubjectByName(data.subjects, shared.name);
    if (!subject) {
      return { kind: "new", shared, probableDuplicate: findProbableDuplicate(data, shared) };
    }
    const changes = diffSlots(listOpenSlots(data, subject.id), shared.slots);
    return { kind: changes.length > 0 ? "changed" : "same", shared, subject, changes };
  });
}

export interface SubjectRemoval {
  subject: Subject;
  /** A subject with attendance only has its slots ended. Any other is deleted. */
  hasAttendance: boolean;
}

/** What "Replace my timetable" does to the student's subjects that are not in the code. */
export function listRemovals(data: AppData, timetable: SharedTimetable): SubjectRemoval[] {
  return data.subjects
    .filter((subject) => !findSubjectByName(timetable.subjects, subject.name))
    .map((subject) => ({
      subject,
      hasAttendance: subject.baseHeld > 0 || getSubjectSessions(data, subject.id).length > 0,
    }))
    .filter(
      ({ subject, hasAttendance }) => !hasAttendance || listOpenSlots(data, subject.id).length > 0,
    );
}
