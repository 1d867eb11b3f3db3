import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { Row } from "../../../components/UI/Layout";
import { STORY_COLORS } from "../../../constants/storyThemes";
import type { ActivityDay } from "../../../domain/attendance/activity";
import { getWeekday } from "../../../domain/dates";
import { getWorkingWeek } from "../../../domain/schedule/weekLayout";
import { applyOpacity } from "../../../utils/colors";
import { formatIsoDate } from "../../../utils/dateText";
import { useCanvas, type ChartProps } from "../canvas/context";
import { Entrance } from "../canvas/Entrance";
import { AXIS_HEIGHT, AxisLabels } from "./AxisLabels";
import { IconEmblem } from "./IconEmblem";

const FILL_DURATION_MS = 1_400;

export function DayGrid({ statistics, width, height }: ChartProps): ReactNode {
  const { weeks, semester } = statistics;
  const { accent, scale } = useCanvas();
  if (statistics.weekdays.length === 0) {
    return <IconEmblem icon="school" width={width} height={height} />;
  }

  const weekdays = getWorkingWeek(statistics.weekdays.map((tally) => tally.weekday));
  const columnWidth = Math.min(width / weeks.length, 44 * scale);
  const rowHeight = Math.min((height - AXIS_HEIGHT * scale) / weekdays.length, 38 * scale);
  const gap = columnWidth * 0.18;
  const tile = {
    width: columnWidth - gap,
    height: rowHeight - gap,
    borderRadius: columnWidth * 0.26,
  };

  function getFill({ attended, held }: ActivityDay): ViewStyle {
    if (held === 0) {
      return { borderWidth: scale, borderColor: applyOpacity(STORY_COLORS.text, 0.25) };
    }
    return {
      backgroundColor:
        attended === 0 ? STORY_COLORS.panel : applyOpacity(accent, (attended / held) ** 1.3),
    };
  }

  return (
    <View>
      <Row aria-hidden style={{ gap }}>
        {weeks.map((days, weekIndex) => (
          <Entrance
            key={weekIndex}
            delayMs={300 + (FILL_DURATION_MS * weekIndex) / weeks.length}
            style={{ gap }}
          >
            {days
              .filter((day) => weekdays.includes(getWeekday(day.date)))
              .map((day) => (
                <View key={day.date} style={[tile, getFill(day)]} />
              ))}
          </Entrance>
        ))}
      </Row>
      <AxisLabels
        start={formatIsoDate(semester.startDate, "month")}
        end={formatIsoDate(semester.endDate, "month")}
      />
    </View>
  );
}
