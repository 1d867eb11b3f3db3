import { computeStreaks, countByStatus, type ActivityDay } from "../attendance/activity";
import { summarizeSemester, type Summary } from "../attendance/summary";
import {
  addTallies,
  compareShares,
  EMPTY_TALLY,
  isOnTarget,
  tallySessions,
  type Tally,
} from "../attendance/tally";
import { sortBy } from "../collections";
import type { AppData, Session, Subject } from "../schema";
import { findLowPoint, type TrendPoint } from "./trend";

export type Highlight =
  | { kind: "perfectSemester" | "earlyClasses" | "lateClasses" }
  | { kind: "narrowMargin" | "perfectSubject"; subject: Subject }
  | { kind: "comeback"; lowPoint: TrendPoint }
  | { kind: "perfectWeeks" | "streak" | "extraClasses" | "cancellations"; count: number };

/** Fewer periods than this say nothing about a habit. */
const MIN_SAMPLE_SIZE = 5;
const MIN_COUNTS = { perfectWeeks: 2, streak: 10, extraClasses: 1, cancellations: 3 };
const EARLY_BEFORE = "10:00";
const LATE_FROM = "14:00";

function isPerfect({ attended, held }: Tally, minHeld: number): boolean {
  return held >= minHeld && attended === held;
}

/** On target, and below it had one attended period been missed instead. */
function hasNarrowMargin({ attended, held, target }: Summary): boolean {
  return (
    held >= MIN_SAMPLE_SIZE &&
    isOnTarget({ attended, held }, target) &&
    !isOnTarget({ attended: attended - 1, held }, target)
  );
}

function findTimeOfDayHighlight(sessions: readonly Session[]): Highlight | null {
  const early = tallySessions(sessions.filter((session) => session.start < EARLY_BEFORE));
  const late = tallySessions(sessions.filter((session) => session.start >= LATE_FROM));
  const difference = compareShares(early, late);
  const differsByTenPoints = 10 * Math.abs(difference) >= early.held * late.held;
  if (Math.min(early.held, late.held) < MIN_SAMPLE_SIZE || !differsByTenPoints) return null;
  return { kind: difference > 0 ? "earlyClasses" : "lateClasses" };
}

/** Counts only weeks that are fully marked and more than half as full as the fullest. */
function countPerfectWeeks(weeks: readonly ActivityDay[][]): number {
  const tallies = weeks
    .filter((days) => !days.some((day) => day.hasUncountedClass))
    .map((days) => days.reduce(addTallies, EMPTY_TALLY));
  const minHeld = Math.floor(Math.max(...tallies.map((tally) => tally.held)) / 2) + 1;
  return tallies.filter((tally) => isPerfect(tally, minHeld)).length;
}

function createCountHighlight(kind: keyof typeof MIN_COUNTS, count: number): Highlight | null {
  return count >= MIN_COUNTS[kind] ? { kind, count } : null;
}

/** Every highlight that is true of the semester, the most notable first. */
export function listHighlights(
  data: AppData,
  weeks: readonly ActivityDay[][],
  trend: readonly TrendPoint[],
): Highlight[] {
  const { sessions } = data;
  const { overall, subjects } = summarizeSemester(data);
  const largestFirst = sortBy(subjects, (summary) => -summary.held);
  const narrow = largestFirst.find(hasNarrowMargin);
  const perfect = largestFirst.find((summary) => isPerfect(summary, MIN_SAMPLE_SIZE));
  const lowPoint = findLowPoint(trend);
  const isComeback = lowPoint && !isOnTarget(lowPoint, overall.target) && overall.zone !== "below";

  const candidates: (Highlight | null)[] = [
    isPerfect(overall, MIN_SAMPLE_SIZE) ? { kind: "perfectSemester" } : null,
    narrow ? { kind: "narrowMargin", subject: narrow.subject } : null,
    isComeback ? { kind: "comeback", lowPoint } : null,
    perfect ? { kind: "perfectSubject", subject: perfect.subject } : null,
    createCountHighlight("perfectWeeks", countPerfectWeeks(weeks)),
    findTimeOfDayHighlight(sessions),
    createCountHighlight(
      "extraClasses",
      countByStatus(sessions.filter((session) => session.isExtra)).present,
    ),
    createCountHighlight("cancellations", countByStatus(sessions).cancelled),
    createCountHighlight("streak", computeStreaks(sessions).longest),
  ];
  return candidates.filter((highlight) => highlight !== null);
}
