import type { Slot } from "../schema";
import { doRangesOverlap } from "../times";

export type SlotTiming = Pick<Slot, "weekday" | "start" | "end" | "weeks" | "batch">;

/** True when one student could have both slots at the same time. */
export function doSlotsOverlap(left: SlotTiming, right: SlotTiming): boolean {
  return (
    left.weekday === right.weekday &&
    doRangesOverlap(left, right) &&
    (left.weeks === "all" || right.weeks === "all" || left.weeks === right.weeks) &&
    (left.batch === "" || right.batch === "" || left.batch === right.batch)
  );
}
