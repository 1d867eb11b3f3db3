import { toIsoDate, type IsoDate } from "./dates";

/** `HH:mm` on the wall clock. String order is chronological order. */
export type ClockTime = string;

/** One reading of the clock. Domain functions take it as an argument instead of reading the time. */
export interface DateTime {
  date: IsoDate;
  time: ClockTime;
  /** ISO 8601 in UTC, truncated to the minute. */
  timestamp: string;
}

export interface TimeRange {
  start: ClockTime;
  end: ClockTime;
}

export const MINUTES_PER_DAY = 24 * 60;
export const MS_PER_MINUTE = 60_000;

export function toMinutes(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function toClockTime(minutesSinceMidnight: number): ClockTime {
  const hours = String(Math.floor(minutesSinceMidnight / 60)).padStart(2, "0");
  const minutes = String(minutesSinceMidnight % 60).padStart(2, "0");
  return `${hours}:${minutes}`;
}

export function toDateTime(instant: Date): DateTime {
  const epochMinutes = Math.floor(instant.getTime() / MS_PER_MINUTE);
  return {
    date: toIsoDate(instant),
    time: toClockTime(instant.getHours() * 60 + instant.getMinutes()),
    timestamp: new Date(epochMinutes * MS_PER_MINUTE).toISOString(),
  };
}

export function getDurationMinutes({ start, end }: TimeRange): number {
  return toMinutes(end) - toMinutes(start);
}

export function doRangesOverlap(left: TimeRange, right: TimeRange): boolean {
  return left.start < right.end && right.start < left.end;
}

/** The range is cut short at 23:59, because a class cannot run past midnight. */
export function createTimeRange(start: ClockTime, durationMinutes: number): TimeRange {
  const endMinutes = Math.min(toMinutes(start) + durationMinutes, MINUTES_PER_DAY - 1);
  return { start, end: toClockTime(endMinutes) };
}
