import type { ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import type { DaySelection } from "../../../components/Modals/DaySheet";
import { Card } from "../../../components/UI/Card";
import { ColorDot } from "../../../components/UI/ColorDot";
import { Column } from "../../../components/UI/Layout";
import { Text } from "../../../components/UI/Text";
import { Touchable } from "../../../components/UI/Touchable";
import { SPACE } from "../../../constants/tokens";
import { listDates, shiftDate, shiftMonth, type IsoDate } from "../../../domain/dates";
import { getShortNames } from "../../../domain/subjects/names";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useLayoutSize } from "../../../hooks/useLayoutSize";
import { useStoreValue, useToday } from "../../../hooks/useStore";
import { estimateTextWidth } from "../../../utils/textWidth";
import { DayColumn } from "./DayColumn";
import { CELL_SIZE, HEADER_HEIGHT, MAX_GRID_FONT_SCALE } from "./gridSizes";

const NAME_FONT_SIZE = 12;
const MAX_NAME_WIDTH = 72;
const DOT_AREA_WIDTH = 20;

/** Wide enough for the longest word, which leaves the most room for days. */
function getNameColumnWidth(shortNames: Iterable<string>): number {
  const words = [...shortNames].flatMap((name) => name.split(" "));
  const textWidth =
    Math.max(...words.map(estimateTextWidth)) * NAME_FONT_SIZE * MAX_GRID_FONT_SCALE;
  return DOT_AREA_WIDTH + Math.min(MAX_NAME_WIDTH, Math.ceil(textWidth));
}

interface MonthGridProps {
  month: IsoDate;
  onSelect: (selection: DaySelection) => void;
}

export function MonthGrid({ month, onSelect }: MonthGridProps): ReactNode {
  const navigation = useAppNavigation();
  const subjects = useStoreValue((state) => state.data.subjects);
  const shortNames = getShortNames(subjects);
  const today = useToday();
  const [viewport, onLayout] = useLayoutSize();
  const dates = listDates(month, shiftDate(shiftMonth(month, 1), -1));
  const visibleCount = Math.floor((viewport?.width ?? 0) / CELL_SIZE);

  return (
    <Card style={styles.card}>
      <View style={[styles.names, { width: getNameColumnWidth(shortNames.values()) }]}>
        {subjects.map(({ id, name, color }) => (
          <Touchable
            key={id}
            aria-label={name}
            onPress={() => navigation.navigate("Subject", { subjectId: id })}
            style={styles.name}
          >
            <ColorDot color={color} />
            <Text
              variant="captionStrong"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              fill
              style={styles.nameText}
            >
              {shortNames.get(id)}
            </Text>
          </Touchable>
        ))}
      </View>
      <Column fill onLayout={onLayout}>
        {viewport && (
          <FlatList
            horizontal
            testID="month-grid"
            data={dates}
            keyExtractor={(date) => date}
            // Today is the last whole column, after the days that most likely need a correction.
            initialScrollIndex={Math.max(0, dates.indexOf(today) + 1 - visibleCount)}
            initialNumToRender={visibleCount + 1}
            getItemLayout={(_, index) => ({ index, length: CELL_SIZE, offset: CELL_SIZE * index })}
            renderItem={({ item }) => <DayColumn date={item} onSelect={onSelect} />}
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 0, padding: SPACE.sm },
  names: { paddingTop: HEADER_HEIGHT },
  name: {
    height: CELL_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingLeft: SPACE.xxs,
  },
  nameText: { fontSize: NAME_FONT_SIZE, lineHeight: 15 },
});
