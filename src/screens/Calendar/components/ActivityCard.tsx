import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getShade, getShadeStyle } from "../../../components/activityShades";
import { Card } from "../../../components/UI/Card";
import { Icon } from "../../../components/UI/Icon";
import { Row } from "../../../components/UI/Layout";
import { Text } from "../../../components/UI/Text";
import { computeStreaks, listActivityWeeks } from "../../../domain/attendance/activity";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { usePalette } from "../../../hooks/usePalette";
import { useAppData, useToday } from "../../../hooks/useStore";

/** Above this many weeks, the gaps narrow so that the cells keep a visible size. */
const DENSE_WEEK_COUNT = 30;

export function ActivityCard(): ReactNode {
  const navigation = useAppNavigation();
  const palette = usePalette();
  const data = useAppData();
  const today = useToday();
  const weeks = listActivityWeeks(data);
  const { current } = computeStreaks(data.sessions, today);
  const gap = weeks.length > DENSE_WEEK_COUNT ? 1 : 3;

  return (
    <Card onPress={() => navigation.navigate("Activity")}>
      <Row>
        <Text variant="titleSmall" fill>
          Activity
        </Text>
        {current > 1 && (
          <Text variant="label" color="muted">
            {current} in a row
          </Text>
        )}
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
      <Row aria-hidden style={{ gap }}>
        {weeks.map((days, weekIndex) => (
          <View key={weekIndex} style={[styles.week, { gap }]}>
            {days.map((day) => (
              <View
                key={day.date}
                style={[
                  styles.day,
                  day.isInSemester && getShadeStyle(getShade(day, today), palette),
                ]}
              />
            ))}
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { flex: 1, maxWidth: 20 },
  day: { aspectRatio: 1, borderRadius: 4 },
});
