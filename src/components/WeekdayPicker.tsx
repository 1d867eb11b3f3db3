import type { ReactNode } from "react";
import { View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from "../constants/tokens";
import { toggleItem } from "../domain/collections";
import { WEEKDAYS, type Weekday } from "../domain/dates";
import { createStyleHook } from "../hooks/usePalette";
import { formatWeekday } from "../utils/dateText";
import { Text } from "./UI/Text";
import { Touchable } from "./UI/Touchable";

interface WeekdayPickerProps {
  value: readonly Weekday[];
  onChange: (weekdays: Weekday[]) => void;
  allowsMultiple?: boolean;
}

export function WeekdayPicker({ value, onChange, allowsMultiple }: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role={allowsMultiple ? "group" : "radiogroup"} aria-label="Weekday" style={styles.row}>
      {WEEKDAYS.map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role={allowsMultiple ? "checkbox" : "radio"}
            aria-checked={isSelected}
            aria-label={formatWeekday(weekday)}
            hitSlop={SPACE.xxs}
            onPress={() => onChange(allowsMultiple ? toggleItem(value, weekday) : [weekday])}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text variant="labelStrong" color={isSelected ? "onPrimary" : "muted"}>
              {formatWeekday(weekday, 2)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: "row", gap: SPACE.xs },
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
    backgroundColor: palette.raised,
  },
  selected: { backgroundColor: palette.primary },
}));
