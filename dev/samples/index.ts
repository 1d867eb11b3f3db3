import { getWeekStart, shiftDate, type IsoDate } from "../../src/domain/dates";
import type { AppData } from "../../src/domain/schema";
import { updateProfile } from "../../src/domain/semester/settings";
import { addHistory, createSemester } from "./generateSemester";
import type { SampleName } from "./sampleNames";
import { CHINESE, ENGINEERING, FIVE_SUBJECTS } from "./timetables";

/** Keeps catch-up from opening for today's classes, whatever the time of day. */
function suppressCatchUp(data: AppData, today: IsoDate): AppData {
  return updateProfile(data, { lastCatchUpDate: today, lastCatchUpTime: "23:59" });
}

function createMidSemester(today: IsoDate, unmarkedDayCount: number): AppData {
  const holidays = [{ id: "1", date: shiftDate(getWeekStart(today), -3), name: "Founders' Day" }];
  const data = { ...createSemester(FIVE_SUBJECTS, shiftDate(today, 51)), holidays };
  return addHistory(data, {
    lastDate: shiftDate(today, -1 - unmarkedDayCount),
    attendedShare: 0.8,
  });
}

function createLastWeek(
  today: IsoDate,
  attendedShare: number,
  timetable = FIVE_SUBJECTS,
  cancelledShare?: number,
): AppData {
  const data = createSemester(timetable, shiftDate(today, 3));
  return suppressCatchUp(
    addHistory(data, { lastDate: shiftDate(today, -1), attendedShare, cancelledShare }),
    today,
  );
}

function createOneRecord(today: IsoDate): AppData {
  const data = createLastWeek(today, 1);
  return {
    ...data,
    sessions: data.sessions.filter(({ status }) => status === "present").slice(-1),
  };
}

function createBaselineOnly(today: IsoDate): AppData {
  const data = createSemester(FIVE_SUBJECTS, shiftDate(today, 3));
  const subjects = data.subjects.map((subject, index) => ({
    ...subject,
    baseAttended: 28 + 2 * index,
    baseHeld: 40,
  }));
  return { ...data, subjects, slots: [] };
}

/** Each sample is dated relative to `today`. */
export const SAMPLES: Record<SampleName, (today: IsoDate) => AppData> = {
  "mid-semester": (today) => suppressCatchUp(createMidSemester(today, 0), today),
  "catch-up": (today) => createMidSemester(today, 4),
  ghost: (today) => createLastWeek(today, 0.41),
  rebel: (today) => createLastWeek(today, 0.59),
  strategist: (today) => createLastWeek(today, 0.77),
  scholar: (today) => createLastWeek(today, 0.85),
  legend: (today) => createLastWeek(today, 0.94),
  "long-names": (today) => createLastWeek(today, 0.81, ENGINEERING),
  chinese: (today) => createLastWeek(today, 0.72, CHINESE),
  "one-subject": (today) => createLastWeek(today, 0.76, FIVE_SUBJECTS.slice(0, 1)),
  "one-record": createOneRecord,
  "baseline-only": createBaselineOnly,
  "no-absences": (today) => createLastWeek(today, 1),
  "all-cancelled": (today) => createLastWeek(today, 1, FIVE_SUBJECTS, 1),
};
