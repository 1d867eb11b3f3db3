import { toTimeInput, type TimeInput, type TimeRangeInput } from "../domain/input/time";
import type { ClockTime, TimeRange } from "../domain/times";
import { formatClockTime, formatTimeRange } from "../utils/timeText";
import { useStoreValue } from "./useStore";

export interface TimeFormat {
  formatTime(time: ClockTime): string;
  formatRange(range: TimeRange): string;
  toInput(time: ClockTime): TimeInput;
  toRangeInput(range: TimeRange): TimeRangeInput;
}

/** Time formatting that follows the phone's 12- or 24-hour setting. */
export function useTimeFormat(): TimeFormat {
  const uses24HourFormat = useStoreValue((state) => state.uses24HourFormat);
  const toInput = (time: ClockTime): TimeInput => toTimeInput(time, uses24HourFormat);
  return {
    formatTime: (time) => formatClockTime(time, uses24HourFormat),
    formatRange: (range) => formatTimeRange(range, uses24HourFormat),
    toInput,
    toRangeInput: ({ start, end }) => ({ start: toInput(start), end: toInput(end) }),
  };
}
