import type { Persona } from "../../constants/personaBounds";
import { computeStreaks, listActivityWeeks, type ActivityDay } from "../attendance/activity";
import { hasUnrecordedClasses } from "../attendance/baseline";
import { summarizeSemester, type SubjectSummary, type Summary } from "../attendance/summary";
import { compareShares, countMissed, tallySessions, type Tally } from "../attendance/tally";
import { groupBy, sortBy, sumBy } from "../collections";
import { getWeekday, type IsoDate, type Weekday, type DateRange } from "../dates";
import type { AppData, Profile, Session } from "../schema";
import { getDurationMinutes } from "../times";
import { listHighlights, type Highlight } from "./highlights";
import { getPersona } from "./persona";
import { computeTrend, type TrendPoint } from "./trend";

export interface WeekdayTally extends Tally {
  weekday: Weekday;
}

export interface WrappedStatistics {
  profile: Pick<Profile, "name" | "photoUri">;
  semester: DateRange;
  isFinal: boolean;
  overall: Summary;
  persona: Persona;
  weeks: ActivityDay[][];
  trend: TrendPoint[];
  highlights: Highlight[];
  /** Subjects with something held, the most missed first. */
  subjectRanking: SubjectSummary[];
  mostMissed: SubjectSummary | undefined;
  bestAttended: SubjectSummary | undefined;
  /** Weekdays with something held, from Monday. This and the rest come from sessions alone. */
  weekdays: WeekdayTally[];
  bestDay: WeekdayTally | undefined;
  longestStreak: number;
  absenceCount: number;
  absentMinutes: number;
  presentMinutes: number;
  /** The date of the first session, where a baseline hides other classes. */
  sinceDate: IsoDate | undefined;
}

function tallyWeekdays(sessions: readonly Session[]): WeekdayTally[] {
  const sessionsByWeekday = groupBy(sessions, (session) => getWeekday(session.date));
  const tallies = [...sessionsByWeekday].map(([weekday, group]) => ({
    weekday,
    ...tallySessions(group),
  }));
  return sortBy(
    tallies.filter((tally) => tally.held > 0),
    (tally) => tally.weekday,
  );
}

/** The highest share above 0. A tie goes to more periods held, and then to the earlier item. */
function findBestShare<Item extends Tally>(items: readonly Item[]): Item | undefined {
  return items
    .filter((item) => item.attended > 0)
    .sort((left, right) => compareShares(right, left) || right.held - left.held)[0];
}

/** Null when nothing was held. */
export function computeWrappedStatistics(
  data: AppData,
  { isFinal }: { isFinal: boolean },
): WrappedStatistics | null {
  const { profile, semester, sessions } = data;
  const { overall, subjects } = summarizeSemester(data);
  const persona = getPersona(overall);
  if (!persona) return null;

  const weeks = listActivityWeeks(data);
  const trend = computeTrend(data);
  const weekdays = tallyWeekdays(sessions);
  const absences = sessions.filter((session) => session.status === "absent");
  const subjectRanking = subjects
    .filter((summary) => summary.held > 0)
    .sort((left, right) => countMissed(right) - countMissed(left) || compareShares(left, right));
  const isPartial = data.subjects.some((subject) => hasUnrecordedClasses(data, subject));

  return {
    profile,
    semester,
    isFinal,
    overall,
    persona,
    weeks,
    trend,
    highlights: listHighlights(data, weeks, trend),
    subjectRanking,
    mostMissed: subjectRanking.find((summary) => countMissed(summary) > 0),
    bestAttended: findBestShare(subjectRanking),
    weekdays,
    bestDay: findBestShare(weekdays),
    longestStreak: computeStreaks(sessions).longest,
    absenceCount: absences.length,
    absentMinutes: sumBy(absences, getDurationMinutes),
    presentMinutes: sumBy(
      sessions.filter((session) => session.status === "present"),
      getDurationMinutes,
    ),
    sinceDate: isPartial ? sortBy(sessions, (session) => session.date)[0]?.date : undefined,
  };
}
