import { countDaysBetween, type IsoDate, type DateRange } from "../domain/dates";
import { hasStarted, type Occurrence } from "../domain/schedule/occurrences";
import { getDurationMinutes, type ClockTime, type DateTime } from "../domain/times";
import { formatRelativeDate } from "./dateText";
import { formatCount } from "./plurals";
import { formatMinutes } from "./timeText";

/** The first word that is not an initial: "K. S. Asha Nair" is "Asha". */
export function getGivenName(name: string): string {
  return name.split(" ").find((word) => !/^[A-Za-z]$|\.$/.test(word)) ?? name;
}

export function formatGreeting(name: string, time: ClockTime): string {
  if (time < "05:00") return `Hello, ${getGivenName(name)}`;
  if (time < "12:00") return `Morning, ${getGivenName(name)}`;
  return `${time < "17:00" ? "Afternoon" : "Evening"}, ${getGivenName(name)}`;
}

export function formatCountdown({ startDate, endDate }: DateRange, today: IsoDate): string {
  if (today > endDate) return "Ended";
  if (today === endDate) return "Last day";
  if (today < startDate) {
    return `Starts in ${formatCount(countDaysBetween(today, startDate), "day")}`;
  }
  return `${formatCount(countDaysBetween(today, endDate), "day")} left`;
}

/** "in 12 min", "Now, until 10:50", "Tomorrow" or a date. */
export function formatTimeUntil(
  occurrence: Occurrence,
  now: DateTime,
  formatTime: (time: ClockTime) => string,
): string {
  if (occurrence.date > now.date) return formatRelativeDate(occurrence.date, now.date);
  if (hasStarted(occurrence, now)) return `Now, until ${formatTime(occurrence.end)}`;
  return `in ${formatMinutes(getDurationMinutes({ start: now.time, end: occurrence.start }))}`;
}
