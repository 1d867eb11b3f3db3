import type { SharedSlot, SharedTimetable } from "../domain/codes/sharedTimetable";
import { sumBy } from "../domain/collections";
import type { SlotChange } from "../domain/importing/compare";
import { getDurationMinutes, type ClockTime } from "../domain/times";
import { formatWeekday } from "./dateText";
import { formatClassCount, formatCount } from "./plurals";

type FormatTime = (time: ClockTime) => string;

/** "Thu 10:00". */
export function formatSlotStart({ weekday, start }: SharedSlot, formatTime: FormatTime): string {
  return `${formatWeekday(weekday, 3)} ${formatTime(start)}`;
}

export function formatTimetableSize({ subjects }: SharedTimetable): string {
  const slotCount = sumBy(subjects, (subject) => subject.slots.length);
  return `${formatCount(subjects.length, "subject")} · ${formatClassCount(slotCount)} a week`;
}

function describeLocationChange(label: string, before: string, after: string): string {
  if (before === "") return `${label} is now ${after}`;
  const previous = before.toLowerCase().startsWith(label.toLowerCase())
    ? before
    : `${label} ${before}`;
  return after === "" ? `${previous} is removed` : `${previous} becomes ${after}`;
}

function describeWeeksChange(before: SharedSlot, after: SharedSlot): string {
  if (after.weeks === "all") return "now runs every week";
  return before.weeks === "all"
    ? "now runs on alternate weeks"
    : "moves to the other alternate week";
}

/** One sentence for each thing that changes. */
export function describeSlotChange(change: SlotChange, formatTime: FormatTime): string[] {
  const slot = change.kind === "added" ? change.after : change.before;
  const name = formatSlotStart(slot, formatTime) + (slot.batch && ` (${slot.batch})`);
  if (change.kind !== "changed") return [`${name} is ${change.kind}`];

  const { before, after } = change;
  const isSameDay = before.weekday === after.weekday;
  const destination = isSameDay ? formatTime(after.start) : formatSlotStart(after, formatTime);
  return [
    (!isSameDay || before.start !== after.start) && `${name} moves to ${destination}`,
    getDurationMinutes(before) !== getDurationMinutes(after) &&
      `${name} now ends at ${formatTime(after.end)}`,
    before.room !== after.room &&
      `${name}: ${describeLocationChange("Room", before.room, after.room)}`,
    before.block !== after.block &&
      `${name}: ${describeLocationChange("Block", before.block, after.block)}`,
    before.weight !== after.weight &&
      `${name} now counts as ${formatCount(after.weight, "period")}`,
    before.weeks !== after.weeks && `${name} ${describeWeeksChange(before, after)}`,
    before.batch !== after.batch &&
      `${name} is now for ${after.batch ? `batch ${after.batch}` : "all batches"}`,
  ].filter((sentence) => sentence !== false);
}

/** "Add 5 subjects" or "Add 2, update 1". */
export function formatImportAction(counts: Record<"add" | "update" | "remove", number>): string {
  const parts = Object.entries(counts).filter(([, count]) => count > 0);
  const text = parts
    .map(([verb, count]) => `${verb} ${parts.length === 1 ? formatCount(count, "subject") : count}`)
    .join(", ");
  return text === "" ? "Apply changes" : text.charAt(0).toUpperCase() + text.slice(1);
}
