import { summarizeSemester } from "../attendance/summary";
import { compareShares, tallySessions, type Tally } from "../attendance/tally";
import { groupBy } from "../collections";
import { clampDate, countWeeks, getWeekStart } from "../dates";
import type { AppData } from "../schema";

export interface TrendPoint extends Tally {
  weekNumber: number;
}

/**
 * The running overall figure at the end of each week, from the first with a session to the last.
 * It is worked back from the total, so that what the portal's numbers add is an opening balance
 * and an update from the portal does not show as a jump.
 */
export function computeTrend(data: AppData): TrendPoint[] {
  const { startDate, endDate } = data.semester;
  const firstMonday = getWeekStart(startDate);
  // A session outside the semester counts in its first or last week.
  const sessionsByWeek = groupBy(data.sessions, ({ date }) =>
    countWeeks(firstMonday, clampDate(date, startDate, endDate)),
  );
  const firstWeek = Math.min(...sessionsByWeek.keys());
  const points: TrendPoint[] = [];

  let { attended, held } = summarizeSemester(data).overall;
  for (
    let weekNumber = Math.max(...sessionsByWeek.keys());
    weekNumber >= firstWeek;
    weekNumber -= 1
  ) {
    // Where the portal contradicts the sessions, the earliest weeks have no possible figure.
    if (held <= 0 || attended < 0 || attended > held) break;
    points.unshift({ weekNumber, attended, held });
    const weekTally = tallySessions(sessionsByWeek.get(weekNumber) ?? []);
    attended -= weekTally.attended;
    held -= weekTally.held;
  }
  return points;
}

/** The latest of the points with the lowest share. */
export function findLowPoint<Point extends Tally>(trend: readonly Point[]): Point | undefined {
  return [...trend].reverse().sort(compareShares)[0];
}
