import { markOccurrences } from "../../src/domain/attendance/marking";
import { groupBy, sortBy } from "../../src/domain/collections";
import { getWeekStart, shiftDate, type IsoDate } from "../../src/domain/dates";
import { listBatches } from "../../src/domain/schedule/batches";
import { listUnrecorded, type Occurrence } from "../../src/domain/schedule/occurrences";
import { addSlot } from "../../src/domain/schedule/slotEdits";
import type { AppData, Status } from "../../src/domain/schema";
import { createInitialData } from "../../src/domain/semester/initialData";
import { setSemesterDates, updateProfile } from "../../src/domain/semester/settings";
import {
  addSubject,
  getNextColor,
  NEW_SUBJECT_DEFAULTS,
} from "../../src/domain/subjects/subjectEdits";
import { toDateTime, type DateTime } from "../../src/domain/times";
import type { SampleSubject } from "./timetables";

const SLOT_DEFAULTS = {
  room: "",
  block: "",
  from: null,
  weight: 1,
  weeks: "all",
  batch: "",
} as const;

/** The Park–Miller generator: a repeatable sequence in (0, 1). */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

function createDateTime(date: IsoDate, time: string): DateTime {
  return toDateTime(new Date(`${date}T${time}`));
}

/** A semester of `weekCount` weeks with the timetable and no sessions. */
export function createSemester(
  timetable: readonly SampleSubject[],
  endDate: IsoDate,
  weekCount = 17,
): AppData {
  const startDate = shiftDate(getWeekStart(endDate), -7 * (weekCount - 1));
  const now = createDateTime(startDate, "07:30");
  const [batch = ""] = listBatches(
    timetable.flatMap(({ slots }) => slots.map((slot) => ({ ...SLOT_DEFAULTS, ...slot }))),
  );

  let data = setSemesterDates(createInitialData(startDate), { startDate, endDate });
  for (const { name, code, slots } of timetable) {
    const added = addSubject(
      data,
      { name, code, color: getNextColor(data.subjects), ...NEW_SUBJECT_DEFAULTS },
      now,
    );
    data = slots.reduce(
      (updated, slot) =>
        addSlot(updated, added.subjectId, { ...SLOT_DEFAULTS, ...slot }, startDate),
      added.data,
    );
  }
  return updateProfile(
    { ...data, semester: { ...data.semester, title: "CSE 4B", batch } },
    { name: "Asha" },
  );
}

interface HistoryOptions {
  lastDate: IsoDate;
  /** The share of the held classes that is attended. */
  attendedShare: number;
  cancelledShare?: number;
  seed?: number;
}

/** Marks every class up to `lastDate`, on the evening of its own day. */
export function addHistory(
  data: AppData,
  { lastDate, attendedShare, cancelledShare = 0.04, seed = 7_919 }: HistoryOptions,
): AppData {
  const random = createRandom(seed);
  const subjectBiases = new Map(data.subjects.map((subject) => [subject.id, random() * 0.25]));
  const occurrences = listUnrecorded(data, data.semester.startDate, lastDate);
  const held = occurrences.filter(() => random() >= cancelledShare);
  const ranked = sortBy(held, ({ subjectId }) => random() + (subjectBiases.get(subjectId) ?? 0));
  const statuses = new Map<Occurrence, Status>(
    ranked.map((occurrence, index) => [
      occurrence,
      index < held.length * attendedShare ? "present" : "absent",
    ]),
  );

  let updated = data;
  for (const [date, classes] of groupBy(occurrences, (occurrence) => occurrence.date)) {
    const now = createDateTime(date, `20:${10 + Math.floor(random() * 50)}`);
    for (const [status, group] of groupBy(
      classes,
      (occurrence) => statuses.get(occurrence) ?? "cancelled",
    )) {
      updated = markOccurrences(updated, group, status, now);
    }
  }
  return updateProfile(updated, { lastCatchUpDate: lastDate, lastCatchUpTime: "23:59" });
}
