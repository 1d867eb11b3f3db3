import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { DaySelection } from "../../../components/Modals/DaySheet";
import { Touchable } from "../../../components/UI/Touchable";
import { RADIUS } from "../../../constants/tokens";
import { isInBaseline } from "../../../domain/attendance/baseline";
import { groupBy } from "../../../domain/collections";
import type { IsoDate } from "../../../domain/dates";
import { getOccurrencesOn } from "../../../domain/schedule/occurrences";
import { findHoliday } from "../../../domain/schedule/schedule";
import { usePalette } from "../../../hooks/usePalette";
import { useAppData, useToday } from "../../../hooks/useStore";
import { formatIsoDate } from "../../../utils/dateText";
import { GridCell } from "./GridCell";
import { CELL_PADDING, GRID_CELL_LENGTH } from "./gridSizes";

const HATCH_SPACING = 9;

interface DayColumnProps {
  date: IsoDate;
  onSelect: (selection: DaySelection) => void;
}

export function DayColumn({ date, onSelect }: DayColumnProps): ReactNode {
  const data = useAppData();
  const today = useToday();
  const holiday = findHoliday(data, date);
  const dateLabel = formatIsoDate(date, "long");
  const occurrencesBySubject = groupBy(
    getOccurrencesOn(data, date),
    (occurrence) => occurrence.subjectId,
  );

  return (
    <View style={styles.column}>
      {holiday ? (
        <Touchable
          aria-label={`${dateLabel}: holiday, ${holiday.name}`}
          onPress={() => onSelect({ date })}
          style={styles.holiday}
        >
          <Hatching height={data.subjects.length * GRID_CELL_LENGTH - 2 * CELL_PADDING} />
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
  const lineCount = Math.ceil((height + GRID_CELL_LENGTH) / HATCH_SPACING);
  const lines = Array.from(
    { length: lineCount },
    (_, index) =>
      `M0 ${index * HATCH_SPACING - GRID_CELL_LENGTH}l${GRID_CELL_LENGTH} ${GRID_CELL_LENGTH}`,
  );
  return (
    <Svg width={GRID_CELL_LENGTH} height={height}>
      <Path
        d={lines.join("")}
        stroke={usePalette().secondary}
        strokeOpacity={0.45}
        strokeWidth={1.5}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  column: { width: GRID_CELL_LENGTH },
  holiday: { margin: CELL_PADDING, overflow: "hidden", borderRadius: RADIUS.cell },
});
