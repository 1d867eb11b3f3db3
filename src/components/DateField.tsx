import { useState, type ReactNode } from "react";
import { RADIUS, SPACE } from "../constants/tokens";
import { createStyleHook } from "../hooks/usePalette";
import { useToday } from "../hooks/useStore";
import { formatIsoDate, formatRelativeDate, type DateStyle } from "../utils/dateText";
import { createDeferredComponent } from "./createDeferredComponent";
import type { DatePickerOptions } from "./Modals/DatePickerSheet";
import { Icon } from "./UI/Icon";
import { InlineMessage } from "./UI/InlineMessage";
import { Column, Row } from "./UI/Layout";
import { Text } from "./UI/Text";
import { Touchable } from "./UI/Touchable";

const DatePickerSheet = createDeferredComponent(() => import("./Modals/DatePickerSheet"));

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
  const styles = useStyles();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = dateStyle
    ? formatIsoDate(options.value, dateStyle)
    : formatRelativeDate(options.value, today);

  return (
    <Column gap="xs" fill={fill}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.field, Boolean(error) && styles.invalid]}
      >
        <Row>
          <Text variant="caption" color="muted" fill>
            {label}
          </Text>
          <Icon name="calendar-outline" size={16} color="primary" />
        </Row>
        <Text variant="bodyStrong">{text}</Text>
      </Touchable>
      {error ? <InlineMessage tone="error" text={error} /> : null}
      {isPickerOpen && (
        <DatePickerSheet title={label} onClose={() => setIsPickerOpen(false)} {...options} />
      )}
    </Column>
  );
}

const useStyles = createStyleHook((palette) => ({
  field: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  invalid: { borderColor: palette.danger },
}));
