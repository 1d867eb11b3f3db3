import { getWeekStart, shiftDate, type IsoDate, type DateRange } from "../dates";
import type { AppData } from "../schema";

const DEFAULT_TARGET = 75;
const DEFAULT_WEEK_COUNT = 17;

/** From this week's Monday to the last Sunday of a typical semester. */
function getDefaultSemesterDates(today: IsoDate): DateRange {
  const startDate = getWeekStart(today);
  return { startDate, endDate: shiftDate(startDate, DEFAULT_WEEK_COUNT * 7 - 1) };
}

/** As the default, but from next Monday when the previous semester ends in this week. */
export function getNextSemesterDates(previous: DateRange, today: IsoDate): DateRange {
  const endsThisWeek = getWeekStart(previous.endDate) === getWeekStart(today);
  return getDefaultSemesterDates(endsThisWeek ? shiftDate(today, 7) : today);
}

/** The data of a fresh install. */
export function createInitialData(today: IsoDate): AppData {
  const dates = getDefaultSemesterDates(today);
  return {
    profile: {
      id: "1",
      name: "",
      photoUri: null,
      theme: "dark",
      defaultTarget: DEFAULT_TARGET,
      reminderEnabled: false,
      reminderTime: "20:00",
      lastCatchUpDate: dates.startDate,
      lastCatchUpTime: "00:00",
    },
    semester: { id: "1", ...dates, wrappedSeenAt: null, batch: "", title: "" },
    subjects: [],
    slots: [],
    sessions: [],
    holidays: [],
    swaps: [],
    archive: [],
  };
}

export function isSetupComplete(data: AppData): boolean {
  return data.profile.name !== "";
}
