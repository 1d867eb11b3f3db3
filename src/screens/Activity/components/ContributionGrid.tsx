import type { ReactNode } from "react";
import { View } from "react-native";
import { getShade, getShadeStyle } from "../../../components/activityShades";
import { Text } from "../../../components/UI/Text";
import { Touchable } from "../../../components/UI/Touchable";
import { MIN_TOUCH_SIZE, RADIUS } from "../../../constants/tokens";
import type { ActivityDay } from "../../../domain/attendance/activity";
import { getDayOfMonth, WEEKDAYS, type IsoDate } from "../../../domain/dates";
import { createStyleHook, usePalette } from "../../../hooks/usePalette";
import { useProgressiveItems } from "../../../hooks/useProgressiveRender";
import { useToday } from "../../../hooks/useStore";
import { formatIsoDate, formatWeekday } from "../../../utils/dateText";

const VISIBLE_WEEK_COUNT = 11;

interface ContributionGridProps {
  weeks: readonly ActivityDay[][];
  onPressDate: (date: IsoDate) => void;
}

/** A week is a row here, which leaves each day large enough to tap. */
export function ContributionGrid({ weeks, onPressDate }: ContributionGridProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const today = useToday();
  const renderedWeeks = useProgressiveItems(weeks, VISIBLE_WEEK_COUNT);

  function renderDay(day: ActivityDay): ReactNode {
    const { date, attended, held } = day;
    if (!day.isInSemester && held === 0) return <View key={date} style={styles.day} />;

    const shade = getShade(day, today);
    const isUpcoming = date > today && shade === "empty";
    return (
      <Touchable
        key={date}
        aria-label={`${formatIsoDate(date, "long")}: ${held === 0 ? "nothing recorded" : `${attended} of ${held} attended`}`}
        onPress={() => onPressDate(date)}
        style={[
          styles.day,
          !isUpcoming && getShadeStyle(shade, palette),
          date === today && styles.today,
        ]}
      >
        <Text variant="caption" color={shade === "all" ? "onPrimary" : "text"}>
          {getDayOfMonth(date)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        <View style={styles.monthLabel} />
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="caption" color="muted" align="center" fill>
            {formatWeekday(weekday, 2)}
          </Text>
        ))}
      </View>
      {renderedWeeks.map((days, weekIndex) => {
        const labelledDay = days.find(
          (day) => day.isInSemester && (weekIndex === 0 || getDayOfMonth(day.date) === 1),
        );
        return (
          <View key={weekIndex} style={styles.week}>
            <Text
              variant="captionStrong"
              color="muted"
              maxFontSizeMultiplier={1.3}
              style={styles.monthLabel}
            >
              {labelledDay && formatIsoDate(labelledDay.date, "month")}
            </Text>
            {days.map(renderDay)}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  grid: { gap: 3 },
  week: { flexDirection: "row", alignItems: "center", gap: 3 },
  monthLabel: { width: 36 },
  day: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.cell,
    borderWidth: 1.5,
    borderColor: "transparent",
  },
  today: { borderStyle: "dashed", borderColor: palette.primary },
}));
