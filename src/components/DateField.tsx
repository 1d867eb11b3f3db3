import { useState, type ReactNode } from "react";
import { useToday } from "../hooks/useStore";
import { formatIsoDate, formatRelativeDate, type DateStyle } from "../utils/dateText";
import type { DatePickerOptions } from "./Modals/DatePickerSheet";
import { DatePickerSheet } from "./Modals/DatePickerSheet";
import { DateButton } from "./UI/DateButton";
import { InlineMessage } from "./UI/InlineMessage";
import { Column } from "./UI/Layout";

interface DateFieldProps extends DatePickerOptions {
  label: string;
  /** Without it, nearby dates read "Today", "Yesterday" and "Tomorrow". */
  dateStyle?: DateStyle;
  error?: string | null;
  fill?: boolean;
}

export function DateField({
  label,
  dateStyle,
  error,
  fill,
  ...options
}: DateFieldProps): ReactNode {
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = dateStyle
    ? formatIsoDate(options.value, dateStyle)
    : formatRelativeDate(options.value, today);

  return (
    <Column gap="xs" fill={fill}>
      <DateButton
        label={label}
        text={text}
        isInvalid={Boolean(error)}
        onPress={() => setIsPickerOpen(true)}
      />
      {error ? <InlineMessage tone="error" text={error} /> : null}
      {isPickerOpen && (
        <DatePickerSheet title={label} onClose={() => setIsPickerOpen(false)} {...options} />
      )}
    </Column>
  );
}
