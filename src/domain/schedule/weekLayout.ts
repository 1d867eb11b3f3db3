import { sortBy } from "../collections";
import { WEEKDAYS, type Weekday } from "../dates";
import { getDurationMinutes, toMinutes, type TimeRange } from "../times";

export interface WeeklyEntry extends TimeRange {
  weekday: Weekday;
}

export interface PositionedEntry<Entry> {
  entry: Entry;
  /** Offset and height in rows. One row is one hour. */
  top: number;
  height: number;
  laneIndex: number;
  laneCount: number;
}

export interface DayLayout<Entry> {
  weekday: Weekday;
  laneCount: number;
  entries: PositionedEntry<Entry>[];
}

export interface WeekLayout<Entry> {
  /** The hour at which each row starts. */
  hours: number[];
  days: DayLayout<Entry>[];
}

const SUNDAY_FIRST: readonly Weekday[] = [7, 1, 2, 3, 4, 5, 6];
const MIN_DAY_COUNT = 5;
/** A grid that keeps its empty hours shows at least these, so that there are cells to tap. */
const MIN_HOUR_SPAN = { first: 9, last: 15 };

/** The working week that covers `usedWeekdays`. It starts on Sunday if Saturday is the day off. */
export function getWorkingWeek(usedWeekdays: readonly Weekday[]): Weekday[] {
  const order = usedWeekdays.includes(7) && !usedWeekdays.includes(6) ? SUNDAY_FIRST : WEEKDAYS;
  const dayCount = Math.max(MIN_DAY_COUNT, ...usedWeekdays.map((day) => order.indexOf(day) + 1));
  return order.slice(0, dayCount);
}

function listHours(entries: readonly WeeklyEntry[], skipEmptyHours: boolean): number[] {
  const allHours = Array.from({ length: 24 }, (_, hour) => hour);
  const usedHours = allHours.filter((hour) =>
    entries.some(
      ({ start, end }) => toMinutes(start) < (hour + 1) * 60 && toMinutes(end) > hour * 60,
    ),
  );
  return skipEmptyHours
    ? usedHours
    : allHours.slice(
        Math.min(MIN_HOUR_SPAN.first, ...usedHours),
        Math.max(MIN_HOUR_SPAN.last, ...usedHours) + 1,
      );
}

/** Splits one day into runs of entries that overlap, directly or through another entry. */
function groupOverlapping<Entry extends WeeklyEntry>(entries: readonly Entry[]): Entry[][] {
  const groups: Entry[][] = [];
  for (const entry of sortBy(entries, ({ start, end }) => start + end)) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.some((other) => entry.start < other.end)) lastGroup.push(entry);
    else groups.push([entry]);
  }
  return groups;
}

function positionGroup<Entry extends WeeklyEntry>(
  group: Entry[],
  hours: number[],
): PositionedEntry<Entry>[] {
  const laneEndTimes: string[] = [];
  const positioned = group.map((entry) => {
    const freeLaneIndex = laneEndTimes.findIndex((endTime) => endTime <= entry.start);
    const laneIndex = freeLaneIndex === -1 ? laneEndTimes.length : freeLaneIndex;
    laneEndTimes[laneIndex] = entry.end;
    const startMinutes = toMinutes(entry.start);
    const top = hours.indexOf(Math.floor(startMinutes / 60)) + (startMinutes % 60) / 60;
    return { entry, top, height: getDurationMinutes(entry) / 60, laneIndex };
  });
  return positioned.map((item) => ({ ...item, laneCount: laneEndTimes.length }));
}

/** Invariant: every entry is positioned once, and two entries that overlap never share a lane. */
export function computeWeekLayout<Entry extends WeeklyEntry>(
  entries: readonly Entry[],
  { skipEmptyHours = false } = {},
): WeekLayout<Entry> {
  const hours = listHours(entries, skipEmptyHours);
  const days = getWorkingWeek(entries.map((entry) => entry.weekday)).map((weekday) => {
    const groups = groupOverlapping(entries.filter((entry) => entry.weekday === weekday));
    const positioned = groups.flatMap((group) => positionGroup(group, hours));
    const laneCount = Math.max(1, ...positioned.map((item) => item.laneCount));
    return { weekday, laneCount, entries: positioned };
  });
  return { hours, days };
}
