import { useRef, type ReactNode } from "react";
import {
  parseTimeInput,
  parseTimeRangeInput,
  resolveEndMeridiem,
  type TimeInput,
  type TimeRangeInput,
} from "../domain/input/time";
import { createTimeRange, getDurationMinutes } from "../domain/times";
import { useTimeFormat } from "../hooks/useTimeFormat";
import { Row } from "./UI/Layout";
import { TimeField } from "./UI/TimeField";

interface TimeRangeFieldsProps {
  value: TimeRangeInput;
  onChange: (value: TimeRangeInput) => void;
  showsErrors: boolean;
  /** Used while `value` has no duration of its own. */
  defaultDurationMinutes?: number;
}

/** Start and end fields. The end follows the start, at the same duration, unless it was typed. */
export function TimeRangeFields({
  value,
  onChange,
  showsErrors,
  defaultDurationMinutes = 60,
}: TimeRangeFieldsProps): ReactNode {
  const timeFormat = useTimeFormat();
  const { start, end } = parseTimeRangeInput(value);
  const typedEndRef = useRef<TimeInput>(null);
  // A half-typed start has no valid duration, so the duration is remembered between keystrokes.
  const followingRef = useRef<{ end: TimeInput; durationMinutes: number }>(null);

  function getDuration(): number {
    if (followingRef.current?.end === value.end) return followingRef.current.durationMinutes;
    if (!start.isValid || !end.isValid) return defaultDurationMinutes;
    return getDurationMinutes({ start: start.value, end: end.value });
  }

  function changeStart(input: TimeInput): void {
    const time = parseTimeInput(input).value;
    const durationMinutes = getDuration();
    const keepsEnd = time === undefined || typedEndRef.current === value.end;
    const endInput = keepsEnd
      ? value.end
      : timeFormat.toInput(createTimeRange(time, durationMinutes).end);
    followingRef.current = { end: endInput, durationMinutes };
    onChange({ start: input, end: endInput });
  }

  function changeEnd(input: TimeInput): void {
    typedEndRef.current = resolveEndMeridiem({ start: value.start, end: input });
    onChange({ ...value, end: typedEndRef.current });
  }

  return (
    <Row align="flex-start">
      <TimeField
        fill
        label="Start"
        value={value.start}
        onChange={changeStart}
        error={showsErrors && start.error}
      />
      <TimeField
        fill
        label="End"
        value={value.end}
        onChange={changeEnd}
        error={showsErrors && end.error}
      />
    </Row>
  );
}
