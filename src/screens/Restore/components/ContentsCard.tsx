import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Percentage } from "../../../components/Percentage";
import { Card } from "../../../components/UI/Card";
import { Column } from "../../../components/UI/Layout";
import { Text } from "../../../components/UI/Text";
import { SPACE } from "../../../constants/tokens";
import { summarizeSemester } from "../../../domain/attendance/summary";
import type { AppData } from "../../../domain/schema";
import { formatIsoDate, formatMonthRange } from "../../../utils/dateText";

export function ContentsCard({ title, data }: { title: string; data: AppData }): ReactNode {
  const lastRecordDate = data.sessions
    .map((session) => session.date)
    .sort()
    .at(-1);
  const facts = {
    Subjects: data.subjects.length,
    Records: data.sessions.length,
    "Last record": lastRecordDate ? formatIsoDate(lastRecordDate, "short") : "None",
    Holidays: data.holidays.length,
    "Past semesters": data.archive.length,
    Semester: formatMonthRange(data.semester.startDate, data.semester.endDate),
    Name: data.profile.name,
  };

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Text role="heading" variant="overline" color="primary">
        {title}
      </Text>
      <Column accessible>
        <Text variant="caption" color="muted">
          Overall
        </Text>
        <Percentage summary={summarizeSemester(data).overall} />
      </Column>
      {Object.entries(facts).map(([label, value]) => (
        <Column key={label} accessible>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="bodyStrong">{value}</Text>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, paddingHorizontal: SPACE.md } });
