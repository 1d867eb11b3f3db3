import { format } from "date-fns/format";
import {
  countDaysBetween,
  getMonthStart,
  parseIsoDate,
  type IsoDate,
  type Weekday,
} from "../domain/dates";

const DATE_PATTERNS = {
  /** Wednesday 10 March */
  long: "EEEE d MMMM",
  /** Wed 10 March */
  medium: "EEE d MMMM",
  /** 10 Mar */
  short: "d MMM",
  /** Wed 10 Mar */
  shortWithWeekday: "EEE d MMM",
  /** 10 March */
  dayMonth: "d MMMM",
  /** 10 Mar 2027 */
  shortWithYear: "d MMM yyyy",
  /** Wednesday 10 March 2027 */
  full: "EEEE d MMMM yyyy",
  /** March 2027 */
  monthYear: "MMMM yyyy",
  /** Mar 2027 */
  shortMonthYear: "MMM yyyy",
  /** Mar */
  month: "MMM",
} as const;

const WEEKDAY_NAMES: Record<Weekday, string> = {
  1: "Monday",
  2: "Tuesday",
  3: "Wednesday",
  4: "Thursday",
  5: "Friday",
  6: "Saturday",
  7: "Sunday",
};

const RELATIVE_DAY_NAMES = new Map([
  [-1, "Yesterday"],
  [0, "Today"],
  [1, "Tomorrow"],
]);

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatIsoDate(date: IsoDate, style: DateStyle): string {
  return format(parseIsoDate(date), DATE_PATTERNS[style]);
}

export function formatDateRange(
  startDate: IsoDate,
  endDate: IsoDate,
  style: DateStyle = "short",
): string {
  const start = formatIsoDate(startDate, style);
  return startDate === endDate ? start : `${start} – ${formatIsoDate(endDate, style)}`;
}

/** "Yesterday", "Today", "Tomorrow", or else "Wed 10 March". */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  return RELATIVE_DAY_NAMES.get(countDaysBetween(today, date)) ?? formatIsoDate(date, "medium");
}

/** "Monday", or its first `letterCount` letters. */
export function formatWeekday(weekday: Weekday, letterCount?: number): string {
  return WEEKDAY_NAMES[weekday].slice(0, letterCount);
}

/** "Jan–Apr 2027" or "Sep 2026–Jan 2027". */
export function formatMonthRange(startDate: IsoDate, endDate: IsoDate): string {
  const end = formatIsoDate(endDate, "shortMonthYear");
  if (getMonthStart(startDate) === getMonthStart(endDate)) return end;
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatIsoDate(startDate, isSameYear ? "month" : "shortMonthYear")}–${end}`;
}
