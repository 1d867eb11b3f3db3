import type { ReactNode } from "react";
import { Text } from "../../../components/UI/Text";
import { Touchable } from "../../../components/UI/Touchable";
import { RADIUS } from "../../../constants/tokens";
import { getDayOfMonth, getWeekday, type IsoDate } from "../../../domain/dates";
import type { Swap } from "../../../domain/schema";
import { createStyleHook } from "../../../hooks/usePalette";
import { formatIsoDate, formatWeekday } from "../../../utils/dateText";
import { GRID_CELL_LENGTH, MAX_GRID_FONT_SCALE } from "./gridSizes";

interface DayHeaderProps {
  date: IsoDate;
  isToday: boolean;
  swap: Swap | undefined;
  onPress: () => void;
}

export function DayHeader({ date, isToday, swap, onPress }: DayHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={formatIsoDate(date, "long")}
      onPress={onPress}
      style={[styles.header, isToday && styles.today]}
    >
      <Text
        variant="caption"
        color={swap ? "accent" : "muted"}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {swap ? `as ${formatWeekday(swap.weekday, 2)}` : formatWeekday(getWeekday(date), 2)}
      </Text>
      <Text
        variant="labelStrong"
        color={isToday ? "primary" : "text"}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {getDayOfMonth(date)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  header: {
    height: GRID_CELL_LENGTH,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.surface,
  },
  today: { borderRadius: RADIUS.control, backgroundColor: palette.raised },
}));
