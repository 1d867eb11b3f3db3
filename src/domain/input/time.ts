import { toClockTime, toMinutes, type ClockTime } from "../times";
import { acceptValue, rejectInput, type ParseResult } from "./parseResult";
import { normalizeText } from "./text";

export type Meridiem = "AM" | "PM";

export interface TimeInput {
  text: string;
  /** Set by the AM/PM toggle. It decides only where `text` itself is ambiguous. */
  meridiem: Meridiem | null;
}

export interface TimeRangeInput {
  start: TimeInput;
  end: TimeInput;
}

export const EMPTY_TIME_INPUT: TimeInput = { text: "", meridiem: null };

// Hours, optional minutes with any common separator, optional ":00" seconds, optional AM or PM.
const TIME_PATTERN = /^(\d{1,2})(?: ?[:.,h]? ?(\d\d))?(?::00)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;

export function getMeridiem(time: ClockTime): Meridiem {
  return time < "12:00" ? "AM" : "PM";
}

/** Classes at 12 and from 1 to 5 are far more often in the afternoon than at night. */
function inferMeridiem(hour: number): Meridiem {
  return hour === 12 || hour <= 5 ? "PM" : "AM";
}

/** Reads "9", "930", "9.30", "09:30", "2pm", "2:15 PM" and "14:15". */
export function parseTimeInput({ text, meridiem }: TimeInput): ParseResult<ClockTime> {
  const match = TIME_PATTERN.exec(normalizeText(text.normalize("NFKC")).toLowerCase());
  if (!match) return rejectInput("Enter a time, such as 9:30.");

  const hour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  if (hour > 23) return rejectInput("Hours go up to 23.");
  if (minute > 59) return rejectInput("Minutes go up to 59.");

  const typedMeridiem = match[3] && `${match[3].toUpperCase()}M`;
  if (hour === 0 || hour > 12) {
    const time = toClockTime(hour * 60 + minute);
    const isContradictory = typedMeridiem !== undefined && typedMeridiem !== getMeridiem(time);
    return isContradictory ? rejectInput(`${time} can't be ${typedMeridiem}.`) : acceptValue(time);
  }

  const isAfternoon = (typedMeridiem ?? meridiem ?? inferMeridiem(hour)) === "PM";
  return acceptValue(toClockTime(((hour % 12) + (isAfternoon ? 12 : 0)) * 60 + minute));
}

/** The input that displays `time` and parses back to it. */
export function toTimeInput(time: ClockTime, uses24HourFormat: boolean): TimeInput {
  const hour = Math.floor(toMinutes(time) / 60);
  const text = uses24HourFormat ? time : `${hour % 12 || 12}${time.slice(2)}`;
  return { text, meridiem: getMeridiem(time) };
}

export function parseTimeRangeInput(
  input: TimeRangeInput,
): Record<keyof TimeRangeInput, ParseResult<ClockTime>> {
  const start = parseTimeInput(input.start);
  const end = parseTimeInput(input.end);
  if (start.isValid && end.isValid && end.value <= start.value) {
    return { start, end: rejectInput("The end must be after the start.") };
  }
  return { start, end };
}

const MAX_INFERRED_DURATION_MINUTES = 6 * 60;

/** Reads an unmarked end as PM where that gives a plausible class: "5" to "6" ends at 18:00. */
export function resolveEndMeridiem(input: TimeRangeInput): TimeInput {
  const afternoonEnd: TimeInput = { text: input.end.text, meridiem: "PM" };
  const { start, end } = parseTimeRangeInput({ start: input.start, end: afternoonEnd });
  if (input.end.meridiem !== null || !start.isValid || !end.isValid) return input.end;
  return toMinutes(end.value) - toMinutes(start.value) <= MAX_INFERRED_DURATION_MINUTES
    ? afternoonEnd
    : input.end;
}

/** The input after typing. Its AM or PM is kept while only the minutes are being edited. */
export function editTimeInput(previous: TimeInput, text: string): TimeInput {
  const hourPrefix = /^\d+:/.exec(previous.text)?.[0];
  return { text, meridiem: hourPrefix && text.startsWith(hourPrefix) ? previous.meridiem : null };
}
