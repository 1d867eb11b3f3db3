import { useState, type ReactNode } from "react";
import { DaySheet } from "../../components/Modals/DaySheet";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { StatusTotals } from "../../components/StatusTotals";
import { Card } from "../../components/UI/Card";
import { InlineMessage } from "../../components/UI/InlineMessage";
import { StatisticCards } from "../../components/UI/Statistic";
import { computeStreaks, listActivityWeeks } from "../../domain/attendance/activity";
import type { IsoDate } from "../../domain/dates";
import { useAppData, useToday } from "../../hooks/useStore";
import type { ScreenProps } from "../../types/routes";
import { ContributionGrid } from "./components/ContributionGrid";
import { ShadeLegend } from "./components/ShadeLegend";

export function Activity({ navigation }: ScreenProps<"Activity">): ReactNode {
  const data = useAppData();
  const [openDate, setOpenDate] = useState<IsoDate | null>(null);
  const streaks = computeStreaks(data.sessions, useToday());

  return (
    <Screen header={<ScreenHeader title="Activity" onBack={navigation.goBack} />}>
      <StatusTotals sessions={data.sessions} />
      <StatisticCards
        statistics={[
          { label: "Current streak", value: streaks.current, color: "accent" },
          { label: "Longest streak", value: streaks.longest, color: "secondary" },
        ]}
      />
      {data.subjects.some((subject) => subject.baseHeld > 0) && (
        <InlineMessage text="From your records alone. Portal numbers have no days to show." />
      )}
      <Card gap="md">
        <ShadeLegend />
        <ContributionGrid weeks={listActivityWeeks(data)} onPressDate={setOpenDate} />
      </Card>
      {openDate !== null && <DaySheet date={openDate} onClose={() => setOpenDate(null)} />}
    </Screen>
  );
}
