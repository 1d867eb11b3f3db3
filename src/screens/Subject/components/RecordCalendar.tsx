import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import {
  describeSession,
  getSessionLetter,
  STATUS_APPEARANCE,
} from "../../../components/appearance";
import {
  getHolidayAppearance,
  MonthCalendar,
  type DayAppearance,
} from "../../../components/MonthCalendar";
import { MonthSwitcher } from "../../../components/MonthSwitcher";
import { Card } from "../../../components/UI/Card";
import { Text } from "../../../components/UI/Text";
import { SPACE } from "../../../constants/tokens";
import { listUnmarked } from "../../../domain/attendance/unmarked";
import { groupBy } from "../../../domain/collections";
import { getEarliestDate, getMonthStart, type IsoDate } from "../../../domain/dates";
import { findHoliday } from "../../../domain/schedule/schedule";
import type { Session } from "../../../domain/schema";
import { useAppData, useNow } from "../../../hooks/useStore";

interface RecordCalendarProps {
  subjectId: string;
  sessions: readonly Session[];
  onPressDate: (date: IsoDate) => void;
}

export function RecordCalendar({
  subjectId,
  sessions,
  onPressDate,
}: RecordCalendarProps): ReactNode {
  const data = useAppData();
  const now = useNow();
  const [month, setMonth] = useState(
    getMonthStart(getEarliestDate(now.date, data.semester.endDate)),
  );
  const unmarked = listUnmarked(data, now, month).filter(
    (occurrence) => occurrence.subjectId === subjectId,
  );
  const sessionsByDate = groupBy(sessions, (session) => session.date);

  function getDayAppearance(date: IsoDate): DayAppearance {
    const daySessions = sessionsByDate.get(date) ?? [];
    const [first] = daySessions;
    const isDashed = unmarked.some((occurrence) => occurrence.date === date);
    if (!first && isDashed) return { isDashed, description: "Unmarked" };
    if (!first) return getHolidayAppearance(findHoliday(data, date));

    const isUniform = daySessions.every((session) => session.status === first.status);
    return {
      isDashed,
      tint: isUniform ? STATUS_APPEARANCE[first.status].color : "muted",
      description: daySessions.map(describeSession).join(", "),
      marker: (
        <Text variant="caption" align="center">
          {daySessions.map((session) => (
            <Text
              key={session.id}
              variant="captionStrong"
              color={STATUS_APPEARANCE[session.status].color}
            >
              {getSessionLetter(session)}
            </Text>
          ))}
        </Text>
      ),
    };
  }

  return (
    <Card gap="xxs" style={styles.card}>
      <MonthSwitcher month={month} onChange={setMonth} />
      <MonthCalendar month={month} getDayAppearance={getDayAppearance} onPressDate={onPressDate} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACE.sm } });
