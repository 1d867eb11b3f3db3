import { sortBy } from "../collections";
import { countWeeks, getWeekStart, listDates, shiftDate, type IsoDate } from "../dates";
import { getSessionsOn } from "../schedule/occurrences";
import type { AppData, Session, Status } from "../schema";
import { tallySessions, type Tally } from "./tally";

export interface ActivityDay extends Tally {
  date: IsoDate;
  isInSemester: boolean;
}

/** The semester's weeks, each as seven days from Monday. */
export function listActivityWeeks(data: AppData): ActivityDay[][] {
  const { startDate, endDate } = data.semester;
  const firstMonday = getWeekStart(startDate);
  return Array.from({ length: countWeeks(firstMonday, endDate) }, (_, weekIndex) => {
    const monday = shiftDate(firstMonday, 7 * weekIndex);
    return listDates(monday, shiftDate(monday, 6)).map((date) => ({
      date,
      isInSemester: startDate <= date && date <= endDate,
      ...tallySessions(getSessionsOn(data, date)),
    }));
  });
}

export interface Streaks {
  current: number;
  longest: number;
}

/** A streak is classes attended in a row. Only an absence ends it. */
export function computeStreaks(sessions: readonly Session[]): Streaks {
  let current = 0;
  let longest = 0;
  // The status orders simultaneous classes, so that the order of marking cannot change the result.
  for (const { status } of sortBy(sessions, ({ date, start, status }) => date + start + status)) {
    if (status === "absent") current = 0;
    if (status === "present") current += 1;
    longest = Math.max(longest, current);
  }
  return { current, longest };
}

/** Counts sessions, not periods. */
export function countByStatus(sessions: readonly Session[]): Record<Status, number> {
  const counts = { present: 0, absent: 0, cancelled: 0 };
  for (const { status } of sessions) counts[status] += 1;
  return counts;
}
