import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { DaySelection } from "../../../components/Modals/DaySheet";
import { Text } from "../../../components/UI/Text";
import { Touchable } from "../../../components/UI/Touchable";
import { RADIUS } from "../../../constants/tokens";
import { isInBaseline } from "../../../domain/attendance/baseline";
import { groupBy } from "../../../domain/collections";
import { getDayOfMonth, getWeekday, type IsoDate } from "../../../domain/dates";
import { getOccurrencesOn } from "../../../domain/schedule/occurrences";
import { findHoliday, findSwap } from "../../../domain/schedule/schedule";
import { createStyleHook, usePalette } from "../../../hooks/usePalette";
import { useAppData, useToday } from "../../../hooks/useStore";
import { formatIsoDate, formatWeekday } from "../../../utils/dateText";
import { GridCell } from "./GridCell";
import { CELL_PADDING, CELL_SIZE, HEADER_HEIGHT, MAX_GRID_FONT_SCALE } from "./gridSizes";

const HATCH_SPACING = 9;

interface DayColumnProps {
  date: IsoDate;
  onSelect: (selection: DaySelection) => void;
}

export function DayColumn({ date, onSelect }: DayColumnProps): ReactNode {
  const styles = useStyles();
  const data = useAppData();
  const today = useToday();
  const holiday = findHoliday(data, date);
  const swap = findSwap(data, date);
  const dateLabel = formatIsoDate(date, "long");
  const occurrencesBySubject = groupBy(
    getOccurrencesOn(data, date),
    (occurrence) => occurrence.subjectId,
  );

  return (
    <View style={styles.column}>
      <Touchable
        aria-label={dateLabel}
        onPress={() => onSelect({ date })}
        style={[styles.header, date === today && styles.today]}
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
          color={date === today ? "primary" : "text"}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </Text>
      </Touchable>
      {holiday ? (
        <Touchable
          aria-label={`${dateLabel}: holiday, ${holiday.name}`}
          onPress={() => onSelect({ date })}
          style={styles.holiday}
        >
          <Hatching height={data.subjects.length * CELL_SIZE - 2 * CELL_PADDING} />
        </Touchable>
      ) : (
        data.subjects.map((subject) => (
          <GridCell
            key={subject.id}
            label={`${subject.name}, ${dateLabel}`}
            occurrences={occurrencesBySubject.get(subject.id)}
            expectsMark={date <= today && !isInBaseline(subject, date)}
            onPress={() => onSelect({ date, subjectId: subject.id })}
          />
        ))
      )}
    </View>
  );
}

function Hatching({ height }: { height: number }): ReactNode {
  const lineCount = Math.ceil((height + CELL_SIZE) / HATCH_SPACING);
  const lines = Array.from(
    { length: lineCount },
    (_, index) => `M0 ${index * HATCH_SPACING - CELL_SIZE}l${CELL_SIZE} ${CELL_SIZE}`,
  );
  return (
    <Svg width={CELL_SIZE} height={height}>
      <Path
        d={lines.join("")}
        stroke={usePalette().secondary}
        strokeOpacity={0.45}
        strokeWidth={1.5}
      />
    </Svg>
  );
}

const useStyles = createStyleHook((palette) => ({
  column: { width: CELL_SIZE },
  header: {
    height: HEADER_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
  },
  today: { backgroundColor: palette.raised },
  holiday: { margin: CELL_PADDING, overflow: "hidden", borderRadius: RADIUS.cell },
}));
