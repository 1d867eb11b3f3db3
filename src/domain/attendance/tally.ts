import { PERSONA_BOUNDS } from "../../constants/personaBounds";
import type { Session } from "../schema";

// All arithmetic here is on integers. In floating point, 30/40 at 80% needs 11 classes, not 10.

/** Counted in periods: a class of weight 2 counts twice. */
export interface Tally {
  attended: number;
  held: number;
}

/** "edge" is on target until the next miss; "empty" has nothing held. */
export type Zone = "below" | "edge" | "safe" | "empty";

export const EMPTY_TALLY: Tally = { attended: 0, held: 0 };

const PERMILLE = 1000;
const FIXED_THRESHOLDS = [...Object.values(PERSONA_BOUNDS), 100];

function toPermille(percentage: number): number {
  return Math.round(percentage * 10);
}

export function addTallies(left: Tally, right: Tally): Tally {
  return { attended: left.attended + right.attended, held: left.held + right.held };
}

export function addAttended(tally: Tally, periodCount: number): Tally {
  return addTallies(tally, { attended: periodCount, held: periodCount });
}

export function addMissed(tally: Tally, periodCount: number): Tally {
  return addTallies(tally, { attended: 0, held: periodCount });
}

export function countMissed({ attended, held }: Tally): number {
  return held - attended;
}

export function tallySessions(sessions: readonly Session[]): Tally {
  let attended = 0;
  let held = 0;
  for (const { status, weight } of sessions) {
    if (status === "present") attended += weight;
    if (status !== "cancelled") held += weight;
  }
  return { attended, held };
}

/** 1000·A − T·H with T in permille: 31/41 at 75% is 31,000 − 30,750 = 250. */
export function getSurplus({ attended, held }: Tally, target: number): number {
  return PERMILLE * attended - toPermille(target) * held;
}

export function isOnTarget(tally: Tally, target: number): boolean {
  return getSurplus(tally, target) >= 0;
}

/** Each miss takes T from the surplus: 36/42 at 75% can miss ⌊4,500 / 750⌋ = 6. */
export function countSafeMisses(tally: Tally, target: number): number {
  return Math.max(0, Math.floor(getSurplus(tally, target) / toPermille(target)));
}

/**
 * Each attended period adds 1000 − T: 20/30 at 75% needs ⌈2,500 / 250⌉ = 10.
 * Null when no count is enough, which is after any miss at a target of 100.
 */
export function countPeriodsToRecover(tally: Tally, target: number): number | null {
  if (isOnTarget(tally, target)) return 0;
  if (target === 100) return null;
  return Math.ceil(-getSurplus(tally, target) / (PERMILLE - toPermille(target)));
}

/** With all of `remainingCount` attended, each one missed instead takes 1000 from the surplus. */
export function countMissesByEnd(tally: Tally, target: number, remainingCount: number): number {
  const surplus = getSurplus(addAttended(tally, remainingCount), target);
  return Math.max(0, Math.min(remainingCount, Math.floor(surplus / PERMILLE)));
}

export function getZone(tally: Tally, target: number, missWeight: number): Zone {
  if (tally.held === 0) return "empty";
  if (!isOnTarget(tally, target)) return "below";
  return isOnTarget(addMissed(tally, missWeight), target) ? "safe" : "edge";
}

/** Negative when `left` has the lower share. Both must have `held` above 0. */
export function compareShares(left: Tally, right: Tally): number {
  return left.attended * right.held - right.attended * left.held;
}

/**
 * The share in tenths of a percent, or null with nothing held. Halves round up, but never onto a
 * threshold that the exact share has not reached: 96/113 (84.96%) at a target of 85 is 849.
 */
export function getDisplayPermille(tally: Tally, target = 100): number | null {
  if (tally.held === 0) return null;
  const rounded = Math.floor((2 * PERMILLE * tally.attended + tally.held) / (2 * tally.held));
  const isOverstated = [target, ...FIXED_THRESHOLDS].some(
    (threshold) => toPermille(threshold) === rounded && !isOnTarget(tally, threshold),
  );
  return isOverstated ? rounded - 1 : rounded;
}

/** The share from 0 to 100 in floating point: for sizing a bar, never for a figure or a decision. */
export function getPlotPercentage({ attended, held }: Tally): number {
  return held === 0 ? 0 : (100 * attended) / held;
}
