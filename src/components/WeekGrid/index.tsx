import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS } from "../../constants/tokens";
import { sumBy } from "../../domain/collections";
import type { Weekday } from "../../domain/dates";
import { computeWeekLayout } from "../../domain/schedule/weekLayout";
import { toClockTime, type ClockTime } from "../../domain/times";
import { createStyleHook } from "../../hooks/usePalette";
import { useIsFirstRender } from "../../hooks/useProgressiveRender";
import { useTimeFormat } from "../../hooks/useTimeFormat";
import { formatWeekday } from "../../utils/dateText";
import { estimateTextWidth } from "../../utils/textWidth";
import { InlineMessage } from "../UI/InlineMessage";
import { Text } from "../UI/Text";
import { Touchable } from "../UI/Touchable";
import type { GridEntry } from "./entries";
import { GridBlock, MIN_INTERACTIVE_FONT_SIZE } from "./GridBlock";

const GUTTER_WIDTH = 20;

interface GridInteraction {
  todayWeekday: Weekday;
  onPressEntry: (entryId: string) => void;
  onPressCell: (weekday: Weekday, start: ClockTime) => void;
}

interface WeekGridProps {
  entries: readonly GridEntry[];
  width: number;
  getRowHeight: (rowCount: number) => number;
  /** Multiplies every fixed size, for drawing into an exported image. */
  scale?: number;
  /** Without it, the grid is a static overview that fits `width` and omits empty hours. */
  interaction?: GridInteraction;
}

export function WeekGrid({
  entries,
  width,
  getRowHeight,
  scale = 1,
  interaction,
}: WeekGridProps): ReactNode {
  const styles = useStyles();
  const isFirstRender = useIsFirstRender();
  const timeFormat = useTimeFormat();
  const { hours, days } = computeWeekLayout(entries, { skipEmptyHours: !interaction });
  const rowStarts = hours.map((hour) => toClockTime(hour * 60));
  const rowHeight = getRowHeight(hours.length);
  const headerHeight = (interaction ? 32 : 20) * scale;
  const font = { fontSize: 11 * scale, lineHeight: 14 * scale };

  const fittedLaneWidth = (width - GUTTER_WIDTH * scale) / sumBy(days, (day) => day.laneCount);
  const labelWidths = entries
    .flatMap((entry) => entry.label.split(" "))
    .map((word) => estimateTextWidth(word) * MIN_INTERACTIVE_FONT_SIZE + 4);
  const laneWidth = interaction
    ? Math.max(fittedLaneWidth, MIN_TOUCH_SIZE + 2, ...labelWidths)
    : fittedLaneWidth;

  const columns = days.map(({ weekday, laneCount, entries: positionedEntries }) => (
    <View key={weekday} style={{ width: laneWidth * laneCount }}>
      <View style={[styles.header, { height: headerHeight }]}>
        <Text
          variant="captionStrong"
          color={weekday === interaction?.todayWeekday ? "primary" : "muted"}
          allowFontScaling={false}
          style={[font, weekday === interaction?.todayWeekday && styles.today]}
        >
          {formatWeekday(weekday, 3)}
        </Text>
      </View>
      <View style={{ height: rowHeight * hours.length }}>
        {interaction &&
          !isFirstRender &&
          rowStarts.map((start) => (
            // Hidden from screen readers, for which "Add class" does the same with far fewer stops.
            <Touchable
              key={start}
              aria-hidden
              tabIndex={-1}
              testID={`cell-${weekday}-${start}`}
              onPress={() => interaction.onPressCell(weekday, start)}
              style={styles.cell}
            />
          ))}
        {positionedEntries.map((positioned) => (
          <GridBlock
            key={positioned.entry.id}
            {...positioned}
            dayWidth={laneWidth * laneCount}
            rowHeight={rowHeight}
            scale={scale}
            onPress={interaction?.onPressEntry}
          />
        ))}
      </View>
    </View>
  ));

  const isScrollable = laneWidth > fittedLaneWidth;
  return (
    <>
      {isScrollable && (
        <InlineMessage
          isCentered
          icon="swap-horizontal"
          text="Scroll sideways for the whole week"
        />
      )}
      <View style={[styles.grid, { width }]}>
        <View aria-hidden style={{ width: GUTTER_WIDTH * scale, paddingTop: headerHeight }}>
          {rowStarts.map((start) => (
            <Text
              key={start}
              color="muted"
              align="center"
              allowFontScaling={false}
              style={[font, { height: rowHeight }]}
            >
              {Number.parseInt(timeFormat.toInput(start).text, 10)}
            </Text>
          ))}
        </View>
        {isScrollable ? (
          <ScrollView horizontal persistentScrollbar>
            {columns}
          </ScrollView>
        ) : (
          columns
        )}
      </View>
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  grid: { flexDirection: "row" },
  header: { alignItems: "center", justifyContent: "center" },
  today: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: palette.primary,
  },
  cell: { flex: 1, marginHorizontal: 2, borderTopWidth: 1, borderColor: palette.raised },
}));
