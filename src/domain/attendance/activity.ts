import { memoizeByReference, sortBy } from "../collections";
import { countWeeks, getWeekStart, listDates, shiftDate, type IsoDate } from "../dates";
import { getSessionsOn } from "../schedule/occurrences";
import { findHoliday } from "../schedule/schedule";
import type { AppData, Session, Status } from "../schema";
import { tallySessions, type Tally } from "./tally";
import { listUncounted } from "./unmarked";

export interface ActivityDay extends Tally {
  date: IsoDate;
  isInSemester: boolean;
  isHoliday: boolean;
  /** True when a class is scheduled that no figure counts yet, in the past or the future. */
  hasUncountedClass: boolean;
}

/** The semester's weeks, each as seven days from Monday. */
export function listActivityWeeks(data: AppData): ActivityDay[][] {
  const { startDate, endDate } = data.semester;
  const uncountedDates = new Set(listUncounted(data, startDate, endDate).map(({ date }) => date));
  const firstMonday = getWeekStart(startDate);
  return Array.from({ length: countWeeks(firstMonday, endDate) }, (_, weekIndex) => {
    const monday = shiftDate(firstMonday, 7 * weekIndex);
    return listDates(monday, shiftDate(monday, 6)).map((date) => ({
      date,
      isInSemester: startDate <= date && date <= endDate,
      isHoliday: findHoliday(data, date) !== undefined,
      hasUncountedClass: uncountedDates.has(date),
      ...tallySessions(getSessionsOn(data, date)),
    }));
  });
}

export interface Streaks {
  /** Ignores classes marked in advance. */
  current: number;
  longest: number;
}

// The status orders simultaneous classes, so that the order of marking cannot change a streak.
const sortChronologically = memoizeByReference((sessions: readonly Session[]) =>
  sortBy(sessions, ({ date, start, status }) => date + start + status),
);

/** A streak is classes attended in a row. Only an absence ends it. */
export function computeStreaks(sessions: readonly Session[], today?: IsoDate): Streaks {
  let run = 0;
  let current = 0;
  let longest = 0;
  for (const { date, status } of sortChronologically(sessions)) {
    if (status === "absent") run = 0;
    if (status === "present") run += 1;
    if (today === undefined || date <= today) current = run;
    longest = Math.max(longest, run);
  }
  return { current, longest };
}

/** Counts sessions, not periods. */
export function countByStatus(sessions: readonly Session[]): Record<Status, number> {
  const counts = { present: 0, absent: 0, cancelled: 0 };
  for (const { status } of sessions) counts[status] += 1;
  return counts;
}
