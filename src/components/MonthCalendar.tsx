import { createContext, useContext, type ReactNode } from "react";
import { View } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import type { DateData } from "react-native-calendars/src/types";
import type { ColorRole } from "../constants/palettes";
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from "../constants/tokens";
import { WEEKDAYS, type IsoDate } from "../domain/dates";
import type { Holiday } from "../domain/schema";
import { createStyleHook, usePalette } from "../hooks/usePalette";
import { useToday } from "../hooks/useStore";
import { createTint } from "../utils/colors";
import { formatIsoDate, formatWeekday } from "../utils/dateText";
import { Icon } from "./UI/Icon";
import { Text } from "./UI/Text";
import { Touchable } from "./UI/Touchable";

export interface DayAppearance {
  isSelected?: boolean;
  isDisabled?: boolean;
  isDashed?: boolean;
  tint?: ColorRole;
  /** Drawn under the day's number. */
  marker?: ReactNode;
  /** What the tint and the marker mean, for a screen reader. */
  description?: string;
}

interface DayHandlers {
  getDayAppearance: (date: IsoDate) => DayAppearance;
  onPressDate: (date: IsoDate) => void;
}

interface MonthCalendarProps extends DayHandlers {
  /** The first day of the month. */
  month: IsoDate;
  /** Reserves six weeks, so that a sheet's month buttons stay in place between months. */
  hasFixedHeight?: boolean;
}

// The library memoises its days by their marking, so the handlers reach them through context.
const DayHandlersContext = createContext<DayHandlers | null>(null);

// It also reads its theme only once, so all colours are left to our own day and header.
const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 1 };

export function getHolidayAppearance(holiday: Holiday | undefined): DayAppearance {
  if (!holiday) return {};
  const marker = <Icon name="sunny" size={12} color="secondary" />;
  return { tint: "secondary", marker, description: `Holiday: ${holiday.name}` };
}

export function MonthCalendar({
  month,
  hasFixedHeight,
  ...handlers
}: MonthCalendarProps): ReactNode {
  const styles = useStyles();
  return (
    <DayHandlersContext value={handlers}>
      <Calendar
        key={month}
        current={month}
        firstDay={1}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={[styles.calendar, hasFixedHeight && styles.fixedHeight]}
      />
    </DayHandlersContext>
  );
}

function WeekdayHeader(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAYS.map((weekday) => (
        <Text key={weekday} variant="caption" color="muted" align="center" fill>
          {formatWeekday(weekday, 2)}
        </Text>
      ))}
    </View>
  );
}

function CalendarDay({ date }: { date?: DateData }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const today = useToday();
  const handlers = useContext(DayHandlersContext);
  if (!date || !handlers) return null;

  const { isSelected, isDisabled, isDashed, tint, marker, description } = handlers.getDayAppearance(
    date.dateString,
  );
  const labelParts = [
    formatIsoDate(date.dateString, "full"),
    description,
    isSelected && "selected",
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      disabled={isDisabled}
      onPress={() => handlers.onPressDate(date.dateString)}
      style={[
        styles.day,
        isDashed && styles.dashed,
        date.dateString === today && [styles.dashed, styles.today],
        tint && { backgroundColor: createTint(palette, tint) },
        isSelected && styles.selected,
      ]}
    >
      <Text
        variant={isSelected ? "labelStrong" : "label"}
        color={isSelected ? "onPrimary" : "text"}
      >
        {date.day}
      </Text>
      {marker}
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  fixedHeight: { minHeight: 300 },
  weekdays: { flexDirection: "row", paddingBottom: SPACE.xs },
  day: {
    alignSelf: "stretch",
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: 1,
    borderRadius: RADIUS.control,
  },
  dashed: { borderWidth: 1, borderStyle: "dashed", borderColor: palette.muted },
  today: { borderColor: palette.primary },
  selected: { backgroundColor: palette.primary },
}));
