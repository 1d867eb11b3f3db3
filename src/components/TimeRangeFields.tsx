import { useState, type ReactNode } from "react";
import {
  parseTimeInput,
  parseTimeRangeInput,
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

/** Start and end fields. The end follows the start, at the same duration, until it is typed. */
export function TimeRangeFields({
  value,
  onChange,
  showsErrors,
  defaultDurationMinutes = 60,
}: TimeRangeFieldsProps): ReactNode {
  const timeFormat = useTimeFormat();
  const { start, end } = parseTimeRangeInput(value);
  const [isEndTyped, setIsEndTyped] = useState(false);
  const [durationMinutes] = useState(
    start.isValid && end.isValid
      ? getDurationMinutes({ start: start.value, end: end.value })
      : defaultDurationMinutes,
  );

  function changeStart(input: TimeInput): void {
    const time = parseTimeInput(input).value;
    if (time === undefined || isEndTyped) onChange({ ...value, start: input });
    else
      onChange({
        start: input,
        end: timeFormat.toInput(createTimeRange(time, durationMinutes).end),
      });
  }

  function changeEnd(input: TimeInput): void {
    setIsEndTyped(true);
    onChange({ ...value, end: input });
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
