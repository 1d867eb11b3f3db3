import { useState, type ReactNode } from "react";
import { DaySheet, type DaySelection } from "../../../components/Modals/DaySheet";
import { NoSubjectsState } from "../../../components/NoSubjectsState";
import { Text } from "../../../components/UI/Text";
import { shiftMonth, type IsoDate } from "../../../domain/dates";
import { groupHolidayRuns } from "../../../domain/schedule/holidayRuns";
import { useIsFirstRender } from "../../../hooks/useProgressiveRender";
import { useAppData, useToday } from "../../../hooks/useStore";
import { ActivityCard } from "./ActivityCard";
import { HolidayList } from "./HolidayList";
import { MonthGrid } from "./MonthGrid";

export function RecordsMode({ month }: { month: IsoDate }): ReactNode {
  const { subjects, holidays } = useAppData();
  const today = useToday();
  const isFirstRender = useIsFirstRender();
  const [selection, setSelection] = useState<DaySelection | null>(null);
  const holidayRuns = groupHolidayRuns(holidays).filter(
    (run) => run.endDate >= month && run.startDate < shiftMonth(month, 1),
  );

  if (subjects.length === 0) {
    return (
      <NoSubjectsState message="Every class of the month appears here, one row for each subject." />
    );
  }
  return (
    <>
      <MonthGrid key={month + today} month={month} onSelect={setSelection} />
      <Text variant="caption" color="muted" align="center">
        P present · A absent · C cancelled · E extra{"\n"}Dashed: unmarked · Hatched: holiday
      </Text>
      <HolidayList runs={holidayRuns} />
      {!isFirstRender && <ActivityCard />}
      {selection && <DaySheet {...selection} onClose={() => setSelection(null)} />}
    </>
  );
}
