import { isInBaseline } from "../attendance/baseline";
import {
  addTallies,
  compareShares,
  EMPTY_TALLY,
  tallySessions,
  type Tally,
} from "../attendance/tally";
import { groupBy } from "../collections";
import { countWeeks, getWeekStart, shiftDate, type IsoDate } from "../dates";
import type { AppData, Session, Subject } from "../schema";

const MAX_DATE = "9999-12-31";

export interface TrendPoint extends Tally {
  weekNumber: number;
}

/** True when the subject's baseline counts classes that have no session. */
export function hasUnrecordedClasses(subject: Subject, sessions: readonly Session[]): boolean {
  const covered = sessions.filter(
    ({ subjectId, date }) => subjectId === subject.id && isInBaseline(subject, date),
  );
  return tallySessions(covered).held < subject.baseHeld;
}

/** The subject's figure at the end of `date`. Null when it lies inside portal numbers, and is unknown. */
function getTallyAsOf(subject: Subject, sessions: readonly Session[], date: IsoDate): Tally | null {
  const earlierSessions = sessions.filter((session) => session.date <= date);
  if (subject.baseAsOf !== null && date < subject.baseAsOf) {
    return hasUnrecordedClasses(subject, sessions) ? null : tallySessions(earlierSessions);
  }
  const counted = earlierSessions.filter((session) => !isInBaseline(subject, session.date));
  return addTallies(
    { attended: subject.baseAttended, held: subject.baseHeld },
    tallySessions(counted),
  );
}

/** The running overall figure at the end of each week for which it is known. It ends on the total. */
export function computeTrend(data: AppData): TrendPoint[] {
  const sessionsBySubject = groupBy(data.sessions, (session) => session.subjectId);
  const firstMonday = getWeekStart(data.semester.startDate);
  const weekCount = countWeeks(firstMonday, data.semester.endDate);
  const points: TrendPoint[] = [];

  for (let weekNumber = 1; weekNumber <= weekCount; weekNumber += 1) {
    // Sessions after the semester count too, so the last week takes them in.
    const isLastWeek = weekNumber === weekCount;
    const lastDate = isLastWeek ? MAX_DATE : shiftDate(firstMonday, 7 * weekNumber - 1);
    if (!isLastWeek && !data.sessions.some((session) => session.date <= lastDate)) continue;

    const tallies = data.subjects.map((subject) =>
      getTallyAsOf(subject, sessionsBySubject.get(subject.id) ?? [], lastDate),
    );
    if (tallies.every((tally) => tally !== null))
      points.push({ weekNumber, ...tallies.reduce(addTallies, EMPTY_TALLY) });
  }

  // The weeks after the last change have not happened yet, or were never marked.
  const total = points.at(-1);
  const lastChangeIndex =
    points.findLastIndex(
      (point) => point.held !== total?.held || point.attended !== total.attended,
    ) + 1;
  return points.slice(0, lastChangeIndex + 1).filter((point) => point.held > 0);
}

/** The latest of the points with the lowest share. */
export function findLowPoint(trend: readonly TrendPoint[]): TrendPoint | undefined {
  return [...trend].reverse().sort(compareShares)[0];
}
