import type { SharedSubject, SharedTimetable } from "../codes/sharedTimetable";
import type { IsoDate } from "../dates";
import { attachMatchingSessions } from "../schedule/attachSessions";
import { setStudentBatch } from "../schedule/batches";
import { listOpenSlots } from "../schedule/slotDrafts";
import { addSlot, endSlot, patchSlot, replaceSlot } from "../schedule/slotEdits";
import { getEffectiveDate, skipEndedToday } from "../schedule/slotHistory";
import type { AppData } from "../schema";
import { isSetupComplete } from "../semester/initialData";
import { setSemesterDates, updateSemester } from "../semester/settings";
import { addSubject, deleteSubject, NEW_SUBJECT_DEFAULTS } from "../subjects/subjectEdits";
import type { DateTime } from "../times";
import { importCalendar } from "./calendar";
import {
  compareTimetable,
  haveSameSchedule,
  listRemovals,
  type SlotChange,
  type SubjectRemoval,
} from "./compare";

export interface ImportOptions {
  mode: "merge" | "replace";
  /** Subjects in the code to leave out: new ones that are unticked, and changed ones to skip. */
  excludedNames: string[];
  batch: string;
  startDate: IsoDate;
  includesCalendar: boolean;
}

export function createImportOptions(data: AppData, today: IsoDate): ImportOptions {
  const { batch } = data.semester;
  return {
    mode: "merge",
    excludedNames: [],
    batch,
    startDate: today,
    includesCalendar: !isSetupComplete(data),
  };
}

function importNewSubject(
  data: AppData,
  { slots, ...identity }: SharedSubject,
  from: IsoDate,
  now: DateTime,
): AppData {
  const added = addSubject(data, { ...identity, ...NEW_SUBJECT_DEFAULTS }, now);
  return slots.reduce(
    (updated, slot) => addSlot(updated, added.subjectId, { ...slot, from }, now.date),
    added.data,
  );
}

function importSlotChanges(
  data: AppData,
  subjectId: string,
  changes: readonly SlotChange[],
  startDate: IsoDate,
  now: DateTime,
): AppData {
  const replacedSlots = changes.flatMap((change) =>
    change.kind === "added" ? [] : [change.before],
  );

  return changes.reduce((updated, change) => {
    if (change.kind === "removed") {
      return endSlot(updated, change.before, skipEndedToday(data, startDate, [change.before], now));
    }
    if (change.kind === "added") {
      // An added slot can be the other half of a class that was split, so it waits for those too.
      const from = skipEndedToday(
        data,
        getEffectiveDate(data, replacedSlots, startDate),
        [change.after],
        now,
      );
      return addSlot(updated, subjectId, { ...change.after, from }, now.date);
    }

    const { before, after } = change;
    if (haveSameSchedule(before, after) && startDate <= now.date) {
      return patchSlot(updated, before.id, after);
    }
    return replaceSlot(updated, before, { ...after, from: before.from }, now, startDate);
  }, data);
}

function applyRemoval(
  data: AppData,
  { subject, hasAttendance }: SubjectRemoval,
  startDate: IsoDate,
  now: DateTime,
): AppData {
  if (!hasAttendance) return deleteSubject(data, subject.id);
  const changes = listOpenSlots(data, subject.id).map((before): SlotChange => ({
    kind: "removed",
    before,
  }));
  return importSlotChanges(data, subject.id, changes, startDate, now);
}

function importDates(
  data: AppData,
  { calendar }: SharedTimetable,
  options: ImportOptions,
): AppData {
  if (calendar && options.includesCalendar) return importCalendar(data, calendar);
  // Before setup the semester's start is only a default, and must not hide the imported classes.
  if (!isSetupComplete(data) && options.startDate < data.semester.startDate) {
    return setSemesterDates(data, { startDate: options.startDate, endDate: data.semester.endDate });
  }
  return data;
}

/** Never changes an attended or held count. Returns `data` itself when there is nothing to change. */
export function applyImport(
  data: AppData,
  timetable: SharedTimetable,
  options: ImportOptions,
  now: DateTime,
): AppData {
  const { startDate } = options;
  let updated = importDates(data, timetable, options);

  for (const comparison of compareTimetable(data, timetable)) {
    if (options.excludedNames.includes(comparison.shared.name)) continue;
    updated =
      comparison.kind === "new"
        ? importNewSubject(updated, comparison.shared, startDate, now)
        : importSlotChanges(updated, comparison.subject.id, comparison.changes, startDate, now);
  }
  if (options.mode === "replace") {
    for (const removal of listRemovals(data, timetable)) {
      updated = applyRemoval(updated, removal, startDate, now);
    }
  }
  updated = attachMatchingSessions(data, setStudentBatch(updated, options.batch, startDate));

  const adoptsTitle =
    updated !== data &&
    timetable.title !== "" &&
    (data.semester.title === "" || options.mode === "replace");
  return adoptsTitle ? updateSemester(updated, { title: timetable.title }) : updated;
}
