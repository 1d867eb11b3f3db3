import * as v from "valibot";
import { LIMITS } from "../../constants/limits";
import { countDaysBetween, shiftDate } from "../dates";
import { DateSchema, WeekdaySchema } from "../fieldSchemas";
import { getDurationMinutes, toClockTime, toMinutes, type TimeRange } from "../times";
import {
  createLookupTable,
  createTableSchema,
  DayOffsetSchema,
  getItemAt,
  IndexSchema,
  MinutesSchema,
  transposeTable,
} from "./packing";
import type { SharedCalendar, SharedSlot, SharedSubject } from "./sharedTimetable";

// The sections that timetable codes and backup codes have in common. See docs/formats.md.

/** Part of the released format. It is a copy of the palette so that the palette can change. */
// prettier-ignore
const FORMAT_COLORS = [
  "#B49BFF", "#FF9548", "#38BDF8", "#F472B6", "#2DD4BF", "#FACC15",
  "#6366F1", "#A3E635", "#EF4444", "#D946EF", "#22A35A", "#94A3B8",
];
const FORMAT_WEEKS = ["all", "a", "b"] as const;

type SubjectIdentity = Omit<SharedSubject, "slots">;

export interface IndexedSlot {
  subjectIndex: number;
  slot: SharedSlot;
}

export function packTimeRange(range: TimeRange): [start: number, duration: number] {
  return [toMinutes(range.start), getDurationMinutes(range)];
}

export function unpackTimeRange(start: number, duration: number): TimeRange {
  return { start: toClockTime(start), end: toClockTime(start + duration) };
}

export function packSubjects(subjects: readonly SubjectIdentity[]): unknown {
  return transposeTable(
    subjects.map(({ name, code, color }) => [
      name,
      code,
      FORMAT_COLORS.includes(color) ? FORMAT_COLORS.indexOf(color) : color,
    ]),
  );
}

export const SubjectsSectionSchema = v.pipe(
  createTableSchema([v.string(), v.string(), v.union([IndexSchema, v.string()])], LIMITS.subjects),
  v.transform((rows): SubjectIdentity[] =>
    rows.map(([name, code, color]) => ({
      name,
      code,
      color: typeof color === "number" ? getItemAt(FORMAT_COLORS, color) : color,
    })),
  ),
);

export function packSlots(slots: readonly IndexedSlot[]): unknown {
  const periods = createLookupTable();
  const locations = createLookupTable();
  const rows = slots.map(({ subjectIndex, slot }) => [
    subjectIndex,
    locations.addRow([slot.room, slot.block]),
    slot.weekday,
    periods.addRow(packTimeRange(slot)),
    slot.weight,
    FORMAT_WEEKS.indexOf(slot.weeks),
    slot.batch,
  ]);
  return [locations.rows, periods.rows, rows].map(transposeTable);
}

export const SlotsSectionSchema = v.pipe(
  v.strictTuple([
    createTableSchema([v.string(), v.string()], LIMITS.slots),
    createTableSchema([MinutesSchema, MinutesSchema], LIMITS.slots),
    createTableSchema(
      [IndexSchema, IndexSchema, WeekdaySchema, IndexSchema, v.number(), IndexSchema, v.string()],
      LIMITS.slots,
    ),
  ]),
  v.transform(([locations, periods, rows]): IndexedSlot[] =>
    rows.map(([subjectIndex, locationIndex, weekday, periodIndex, weight, weeksIndex, batch]) => {
      const [room, block] = getItemAt(locations, locationIndex);
      const timeRange = unpackTimeRange(...getItemAt(periods, periodIndex));
      const weeks = getItemAt(FORMAT_WEEKS, weeksIndex);
      return { subjectIndex, slot: { weekday, ...timeRange, room, block, weight, weeks, batch } };
    }),
  ),
);

export function packCalendar({ startDate, endDate, holidays, swaps }: SharedCalendar): unknown {
  return [
    startDate,
    countDaysBetween(startDate, endDate),
    transposeTable(holidays.map(({ date, name }) => [countDaysBetween(startDate, date), name])),
    transposeTable(swaps.map(({ date, weekday }) => [countDaysBetween(startDate, date), weekday])),
  ];
}

export const CalendarSectionSchema = v.pipe(
  v.strictTuple([
    DateSchema,
    DayOffsetSchema,
    createTableSchema([DayOffsetSchema, v.string()], LIMITS.calendarEntries),
    createTableSchema([DayOffsetSchema, WeekdaySchema], LIMITS.calendarEntries),
  ]),
  v.transform(([startDate, endOffset, holidayRows, swapRows]): SharedCalendar => ({
    startDate,
    endDate: shiftDate(startDate, endOffset),
    holidays: holidayRows.map(([offset, name]) => ({ date: shiftDate(startDate, offset), name })),
    swaps: swapRows.map(([offset, weekday]) => ({ date: shiftDate(startDate, offset), weekday })),
  })),
);
