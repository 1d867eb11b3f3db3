import type { SharedSlot, SharedSubject, SharedTimetable } from "../domain/codes/sharedTimetable";
import { groupBy, removeDuplicates } from "../domain/collections";
import type { SlotChange } from "../domain/importing/compare";
import { listBatches } from "../domain/schedule/batches";
import { isInBatch } from "../domain/schedule/schedule";
import { getDurationMinutes, type ClockTime } from "../domain/times";
import { formatWeekday } from "./dateText";
import { formatList, joinDetails } from "./lists";
import { formatClassCount, formatCount } from "./plurals";

type FormatTime = (time: ClockTime) => string;

const LOCATION_FIELDS = [
  { key: "room", label: "Room" },
  { key: "block", label: "Block" },
] as const;

/** "Thu 10:00". */
export function formatSlotStart({ weekday, start }: SharedSlot, formatTime: FormatTime): string {
  return `${formatWeekday(weekday, 3)} ${formatTime(start)}`;
}

export function formatTimetableSize({ subjects }: SharedTimetable): string {
  const slots = subjects.flatMap((subject) => subject.slots);
  const [firstBatch = ""] = listBatches(slots);
  const slotCount = slots.filter((slot) => isInBatch(slot, firstBatch)).length;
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

function formatSlotName(slot: SharedSlot, formatTime: FormatTime): string {
  return formatSlotStart(slot, formatTime) + (slot.batch && ` (${slot.batch})`);
}

function describeScheduleChange(change: SlotChange, formatTime: FormatTime): string[] {
  const name = formatSlotName(change.kind === "added" ? change.after : change.before, formatTime);
  if (change.kind !== "changed") return [`${name} is ${change.kind}`];

  const { before, after } = change;
  const isSameDay = before.weekday === after.weekday;
  const destination = isSameDay ? formatTime(after.start) : formatSlotStart(after, formatTime);
  return [
    (!isSameDay || before.start !== after.start) && `${name} moves to ${destination}`,
    getDurationMinutes(before) !== getDurationMinutes(after) &&
      `${name} now ends at ${formatTime(after.end)}`,
    before.weight !== after.weight &&
      `${name} now counts as ${formatCount(after.weight, "period")}`,
    before.weeks !== after.weeks && `${name} ${describeWeeksChange(before, after)}`,
    before.batch !== after.batch &&
      `${name} is now for ${after.batch ? `batch ${after.batch}` : "all batches"}`,
  ].filter((sentence) => sentence !== false);
}

function listLocationChanges(change: SlotChange): { slot: SharedSlot; sentence: string }[] {
  if (change.kind !== "changed") return [];
  const { before, after } = change;
  return LOCATION_FIELDS.filter(({ key }) => before[key] !== after[key]).map(({ key, label }) => ({
    slot: before,
    sentence: describeLocationChange(label, before[key], after[key]),
  }));
}

/** Changes of schedule come first. A change of room is said once, however many classes it affects. */
export function describeSlotChanges(
  changes: readonly SlotChange[],
  formatTime: FormatTime,
): string[] {
  const locationGroups = groupBy(changes.flatMap(listLocationChanges), ({ sentence }) => sentence);
  const locationSentences = [...locationGroups].map(([sentence, group]) => {
    const names = group.map(({ slot }) => formatSlotName(slot, formatTime));
    return `${sentence} for ${names.length > 2 ? formatClassCount(names.length) : formatList(names)}`;
  });
  return [
    ...changes.flatMap((change) => describeScheduleChange(change, formatTime)),
    ...locationSentences,
  ];
}

/** "BCS501 · Mon, Tue, Sat". */
export function formatSubjectDays({ code, slots }: SharedSubject): string {
  return joinDetails(
    code,
    removeDuplicates(slots.map(({ weekday }) => formatWeekday(weekday, 3))).join(", "),
  );
}

/** "Add 5 subjects" or "Add 2, update 1". */
export function formatImportAction(counts: Record<"add" | "update" | "remove", number>): string {
  const parts = Object.entries(counts).filter(([, count]) => count > 0);
  const text = parts
    .map(([verb, count]) => `${verb} ${parts.length === 1 ? formatCount(count, "subject") : count}`)
    .join(", ");
  return text === "" ? "Apply changes" : text.charAt(0).toUpperCase() + text.slice(1);
}
