import { isInBaseline, mayBeInBaseline } from "../domain/attendance/baseline";
import type { Outlook } from "../domain/attendance/outlook";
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
import type { IsoDate } from "../domain/dates";
import type { Subject } from "../domain/schema";
import { formatCount, formatWeightedCount } from "./plurals";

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
  if (isOnTarget(summary, target)) {
    return `Can miss ${formatPeriods(countSafeMisses(summary, target))}`;
  }
  const periodCount = countPeriodsToRecover(summary, target);
  if (periodCount === null) return "Can't reach 100%";
  return `Attend ${formatPeriods(periodCount)}${isBrief ? "" : " to recover"}`;
}

/** "Only 27 left: best finish 84.7%" when attending every remaining class misses the target. */
export function formatShortfall(summary: Summary, outlook: Outlook | undefined): string | null {
  if (!outlook) return null;
  const { remainingPeriods, unmarkedCount } = outlook;
  const bestTally = addAttended(summary, remainingPeriods);
  if (isOnTarget(bestTally, summary.target)) return null;

  const caveat = unmarkedCount > 0 ? `, not counting ${unmarkedCount} unmarked` : "";
  if (remainingPeriods === 0) return `No classes left${caveat}`;
  return `Only ${remainingPeriods} left: best finish ${formatShare(bestTally, summary.target)}${caveat}`;
}

/** Null when no class remains. */
export function formatMissBudget(summary: Summary, outlook: Outlook | undefined): string | null {
  if (!outlook?.remainingPeriods) return null;
  const missCount = countMissesByEnd(summary, summary.target, outlook.remainingPeriods);
  return `By the last day you can miss ${missCount} of the ${formatWeightedCount(outlook.remainingPeriods, summary.isWeighted)} left.`;
}

export function formatUnmarkedWarning(unmarkedCount: number): string {
  return `${formatCount(unmarkedCount, "unmarked class is", "unmarked classes are")} not counted yet.`;
}

/** How a mark on `date` relates to the subject's portal numbers. Null when it is simply added. */
export function formatBaselineNote(subject: Subject, date: IsoDate): string | null {
  if (isInBaseline(subject, date)) return "Inside the portal's numbers, so it isn't added again.";
  if (!mayBeInBaseline(subject, date)) return null;
  return "If your portal numbers already count this class, give them a day in Update from portal.";
}
