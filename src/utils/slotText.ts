import type { IsoDate } from "../domain/dates";
import { getWeekParity } from "../domain/schedule/schedule";
import type { SlotFields } from "../domain/schedule/slotEdits";
import type { Slot } from "../domain/schema";
import { formatIsoDate } from "./dateText";
import { joinDetails } from "./lists";
import { formatLocation } from "./locationText";

export function formatWeeks(weeks: Slot["weeks"], today: IsoDate): string {
  if (weeks === "all") return "Every week";
  return `Alternate weeks, from ${weeks === getWeekParity(today) ? "this" : "next"} week`;
}

/** The location, then each setting that is not at its default. */
export function formatSlotDetails(slot: SlotFields, today: IsoDate): string {
  return joinDetails(
    formatLocation(slot),
    slot.weeks !== "all" && formatWeeks(slot.weeks, today),
    slot.weight > 1 && `Counts as ${slot.weight}`,
    slot.batch && `Batch ${slot.batch}`,
    slot.from !== null && slot.from > today && `Starts ${formatIsoDate(slot.from, "short")}`,
  );
}
