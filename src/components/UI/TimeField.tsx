import type { ReactNode } from "react";
import { Platform } from "react-native";
import {
  editTimeInput,
  getMeridiem,
  parseTimeInput,
  type TimeInput,
} from "../../domain/input/time";
import { MINUTES_PER_DAY, toClockTime, toMinutes, type ClockTime } from "../../domain/times";
import { useTimeFormat } from "../../hooks/useTimeFormat";
import { Button } from "./Button";
import { IconButton } from "./IconButton";
import { Column } from "./Layout";
import { Text } from "./Text";
import { TextField } from "./TextField";

// Android has no number pad with a colon, so there a time is typed as "930" or "9.30".
const KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "decimal-pad";

interface TimeFieldProps {
  label: string;
  value: TimeInput;
  onChange: (value: TimeInput) => void;
  error?: string | false;
  fill?: boolean;
}

function toggleMeridiem(time: ClockTime): ClockTime {
  return toClockTime((toMinutes(time) + MINUTES_PER_DAY / 2) % MINUTES_PER_DAY);
}

/** Takes a time as people type it, and shows how it was read. */
export function TimeField({ label, value, onChange, error, fill }: TimeFieldProps): ReactNode {
  const timeFormat = useTimeFormat();
  const time = parseTimeInput(value).value;
  const needsFormatting = time !== undefined && timeFormat.toInput(time).text !== value.text;

  return (
    <Column gap="xs" fill={fill}>
      <TextField
        label={label}
        value={value.text}
        error={error}
        placeholder="h:mm"
        keyboardType={KEYBOARD_TYPE}
        autoCapitalize="none"
        selectTextOnFocus
        onChangeText={(text) => onChange(editTimeInput(value, text))}
        trailing={
          time !== undefined && <MeridiemToggle time={time} text={value.text} onChange={onChange} />
        }
      />
      {needsFormatting && (
        <Text variant="caption" color="muted">
          Reads as {timeFormat.formatTime(time)}
        </Text>
      )}
    </Column>
  );
}

interface MeridiemToggleProps {
  time: ClockTime;
  text: string;
  onChange: (value: TimeInput) => void;
}

/** Reads AM or PM, except beside a 24-hour time such as "14:15", where it is an icon. */
function MeridiemToggle({ time, text, onChange }: MeridiemToggleProps): ReactNode {
  const { formatTime, toInput } = useTimeFormat();
  const otherTime = toggleMeridiem(time);
  const label = `${getMeridiem(time)}, change to ${formatTime(otherTime)}`;
  const selectOtherTime = (): void => onChange(toInput(otherTime));

  if (text === time && time >= "13:00") {
    return (
      <IconButton icon="swap-vertical" color="primary" label={label} onPress={selectOtherTime} />
    );
  }
  return (
    <Button
      variant="link"
      label={getMeridiem(time)}
      accessibilityLabel={label}
      onPress={selectOtherTime}
    />
  );
}
