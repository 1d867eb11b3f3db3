import { getMeridiem, toTimeInput } from "../domain/input/time";
import type { ClockTime, TimeRange } from "../domain/times";

/** "14:15" or "2:15 PM". */
export function formatClockTime(time: ClockTime, uses24HourFormat: boolean): string {
  return uses24HourFormat ? time : `${toTimeInput(time, false).text} ${getMeridiem(time)}`;
}

/** "09:00–09:50", "9:00–9:50 AM" or "11:30 AM–12:20 PM". */
export function formatTimeRange({ start, end }: TimeRange, uses24HourFormat: boolean): string {
  const startText =
    getMeridiem(start) === getMeridiem(end)
      ? toTimeInput(start, uses24HourFormat).text
      : formatClockTime(start, uses24HourFormat);
  return `${startText}–${formatClockTime(end, uses24HourFormat)}`;
}

/** "12 min", "2 h" or "2 h 5 min". */
export function formatMinutes(minuteCount: number): string {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
