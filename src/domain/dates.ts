import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { memoize } from "./collections";

/** `YYYY-MM-DD` on the wall clock. String order is chronological order. */
export type IsoDate = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

/** 1 is Monday. */
export type Weekday = (typeof WEEKDAYS)[number];

/** Returns local noon, which no daylight-saving transition can move to another date. */
export function parseIsoDate(date: IsoDate): Date {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8)),
    12,
  );
}

export function toIsoDate(date: Date): IsoDate {
  return formatISO(date, { representation: "date" });
}

// The schedule is walked day by day, so conversions to and from day numbers are cached.
const EPOCH_MONDAY = "1900-01-01";
const toDayNumber = memoize((date: IsoDate) =>
  differenceInCalendarDays(parseIsoDate(date), parseIsoDate(EPOCH_MONDAY)),
);
const fromDayNumber = memoize((dayNumber: number) =>
  toIsoDate(addDays(parseIsoDate(EPOCH_MONDAY), dayNumber)),
);

/** False for a well-formed date that the calendar lacks, such as 30 February. */
export function isExistingDate(date: IsoDate): boolean {
  const dayNumber = toDayNumber(date);
  return !Number.isNaN(dayNumber) && fromDayNumber(dayNumber) === date;
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

export function shiftMonth(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonths(parseIsoDate(date), monthCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Both bounds are inclusive. Empty when `endDate` is before `startDate`. */
export function listDates(startDate: IsoDate, endDate: IsoDate): IsoDate[] {
  const length = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return Array.from({ length }, (_, index) => shiftDate(startDate, index));
}

export function getWeekday(date: IsoDate): Weekday {
  return ((toDayNumber(date) % 7) + 1) as Weekday;
}

/** The Monday on or before `date`. */
export function getWeekStart(date: IsoDate): IsoDate {
  return shiftDate(date, 1 - getWeekday(date));
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

export function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 7)}-01`;
}

/** Null arguments are open bounds and are ignored. */
export function getLatestDate(first: IsoDate, ...others: (IsoDate | null)[]): IsoDate {
  return others.reduce<IsoDate>((latest, date) => (date && date > latest ? date : latest), first);
}

/** Null arguments are open bounds and are ignored. */
export function getEarliestDate(first: IsoDate, ...others: (IsoDate | null)[]): IsoDate {
  return others.reduce<IsoDate>(
    (earliest, date) => (date && date < earliest ? date : earliest),
    first,
  );
}

/** The length of the inclusive range in weeks. A part of a week counts as one. */
export function countWeeks(startDate: IsoDate, endDate: IsoDate): number {
  return Math.ceil((countDaysBetween(startDate, endDate) + 1) / 7);
}

/** A null bound is open. */
export function clampDate(
  date: IsoDate,
  minDate: IsoDate | null,
  maxDate: IsoDate | null,
): IsoDate {
  return getEarliestDate(getLatestDate(date, minDate), maxDate);
}
