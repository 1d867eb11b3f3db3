import type { Summary } from "../domain/attendance/summary";
import {
  addAttended,
  countMissesByEnd,
  countPeriodsToRecover,
  countSafeMisses,
  getDisplayPermille,
  isOnTarget,
  type Tally,
} from "../domain/attendance/tally";
import { formatCount } from "./plurals";

type StatusLineInput = Pick<Summary, "attended" | "held" | "target" | "isWeighted">;

/** "75.6%", or "—" with nothing held. Pass `target` wherever the figure is judged against one. */
export function formatShare(tally: Tally, target?: number): string {
  const permille = getDisplayPermille(tally, target);
  return permille === null ? "—" : `${Math.floor(permille / 10)}.${permille % 10}%`;
}

export function formatFraction({ attended, held }: Tally): string {
  return `${attended}/${held}`;
}

/** "Can miss 3" or "Attend 4 to recover". `isBrief` shortens the latter to "Attend 4". */
export function formatStatusLine(summary: StatusLineInput, { isBrief = false } = {}): string {
  const { held, target, isWeighted } = summary;
  const formatPeriods = (count: number): string =>
    isWeighted ? formatCount(count, "period") : String(count);

  if (held === 0) return "No classes yet";
  if (isOnTarget(summary, target))
    return `Can miss ${formatPeriods(countSafeMisses(summary, target))}`;
  const periodCount = countPeriodsToRecover(summary, target);
  if (periodCount === null) return "Can't reach 100%";
  return `Attend ${formatPeriods(periodCount)}${isBrief ? "" : " to recover"}`;
}

/** "Only 27 left: best finish 84.7%" when attending every remaining class misses the target. */
export function formatShortfall(
  summary: Summary,
  remainingCount: number | undefined,
): string | null {
  if (remainingCount === undefined) return null;
  const bestTally = addAttended(summary, remainingCount);
  if (isOnTarget(bestTally, summary.target)) return null;
  if (remainingCount === 0) return "No classes left on the timetable";
  return `Only ${remainingCount} left: best finish ${formatShare(bestTally, summary.target)}`;
}

/** Null when no class remains. */
export function formatMissBudget(
  summary: Summary,
  remainingCount: number | undefined,
): string | null {
  if (!remainingCount) return null;
  const missCount = countMissesByEnd(summary, summary.target, remainingCount);
  return `By the last day you can miss ${missCount} of the ${remainingCount} left.`;
}

export function formatUnmarkedWarning(unmarkedCount: number): string {
  return `${formatCount(unmarkedCount, "unmarked class is", "unmarked classes are")} not counted yet.`;
}
