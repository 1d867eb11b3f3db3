import type { SharedSlot, SharedTimetable } from "../codes/sharedTimetable";
import { doSlotsOverlap } from "../schedule/overlaps";
import { isInBatch } from "../schedule/schedule";
import { listNamedSlots } from "../schedule/slotDrafts";
import type { AppData } from "../schema";
import { findSubjectByName } from "../subjects/names";
import type { ImportOptions } from "./apply";
import { compareTimetable, type SubjectComparison } from "./compare";

export interface Clash {
  subjectName: string;
  slot: SharedSlot;
  keptSubjectName: string;
}

function listIncomingSlots(comparison: SubjectComparison): SharedSlot[] {
  if (comparison.kind === "new") return comparison.shared.slots;
  return comparison.changes.flatMap((change) => (change.kind === "removed" ? [] : [change.after]));
}

/** Overlaps between the classes that an import brings and the student's own that it leaves. */
export function listClashes(
  data: AppData,
  timetable: SharedTimetable,
  { mode, excludedNames, batch }: ImportOptions,
): Clash[] {
  const keptSlots = listNamedSlots(data).filter((slot) => {
    const shared = findSubjectByName(timetable.subjects, slot.subjectName);
    const isKept = shared ? excludedNames.includes(shared.name) : mode === "merge";
    return isKept && isInBatch(slot, batch);
  });

  const clashes: Clash[] = [];
  for (const comparison of compareTimetable(data, timetable)) {
    const subjectName = comparison.shared.name;
    if (excludedNames.includes(subjectName)) continue;
    for (const slot of listIncomingSlots(comparison).filter((incoming) =>
      isInBatch(incoming, batch),
    )) {
      const overlapping = keptSlots.filter((kept) => doSlotsOverlap(slot, kept));
      clashes.push(
        ...overlapping.map((kept) => ({ subjectName, slot, keptSubjectName: kept.subjectName })),
      );
    }
  }
  return clashes;
}
