import { useState, type ReactElement, type ReactNode } from "react";
import { Animated, FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import type { DaySelection } from "../../../components/Modals/DaySheet";
import { Card } from "../../../components/UI/Card";
import { Column } from "../../../components/UI/Layout";
import { SPACE } from "../../../constants/tokens";
import { listDates, shiftDate, shiftMonth, type IsoDate } from "../../../domain/dates";
import { findSwap } from "../../../domain/schedule/schedule";
import { useLayoutSize } from "../../../hooks/useLayoutSize";
import { useAppData, useToday } from "../../../hooks/useStore";
import { DayColumn } from "./DayColumn";
import { DayHeader } from "./DayHeader";
import { GRID_CELL_LENGTH } from "./gridSizes";
import { SubjectColumn } from "./SubjectColumn";

const MAX_WINDOW_FRACTION = 0.62;

interface MonthGridProps {
  month: IsoDate;
  onSelect: (selection: DaySelection) => void;
}

/** Subjects in rows and days in columns. Each stays pinned while the other scrolls. */
export function MonthGrid({ month, onSelect }: MonthGridProps): ReactNode {
  const data = useAppData();
  const today = useToday();
  const maxHeight = MAX_WINDOW_FRACTION * useWindowDimensions().height;
  const [viewport, onLayout] = useLayoutSize();
  const [scrollY] = useState(() => new Animated.Value(0));
  const dates = listDates(month, shiftDate(shiftMonth(month, 1), -1));
  const visibleCount = Math.floor((viewport?.width ?? 0) / GRID_CELL_LENGTH);

  function renderDay(date: IsoDate): ReactElement {
    return (
      <View>
        <Animated.View style={[styles.header, { transform: [{ translateY: scrollY }] }]}>
          <DayHeader
            date={date}
            isToday={date === today}
            swap={findSwap(data, date)}
            onPress={() => onSelect({ date })}
          />
        </Animated.View>
        <DayColumn date={date} onSelect={onSelect} />
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <Animated.ScrollView
        nestedScrollEnabled
        bounces={false}
        scrollEventThrottle={16}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
          useNativeDriver: true,
        })}
        style={{ maxHeight }}
        contentContainerStyle={styles.grid}
      >
        <SubjectColumn subjects={data.subjects} />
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
              windowSize={5}
              getItemLayout={(_, index) => ({
                index,
                length: GRID_CELL_LENGTH,
                offset: GRID_CELL_LENGTH * index,
              })}
              renderItem={({ item }) => renderDay(item)}
            />
          )}
        </Column>
      </Animated.ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.sm },
  grid: { flexDirection: "row" },
  header: { zIndex: 1 },
});
