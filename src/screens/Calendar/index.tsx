import { useState, type ReactNode } from "react";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { IconButton } from "../../components/UI/IconButton";
import { Row } from "../../components/UI/Layout";
import { SegmentedControl } from "../../components/UI/SegmentedControl";
import { clampDate, getMonthStart, shiftMonth } from "../../domain/dates";
import { useStoreValue } from "../../hooks/useStore";
import { formatIsoDate } from "../../utils/dateText";
import { HolidayMode } from "./components/HolidayMode";
import { RecordsMode } from "./components/RecordsMode";

const MODE_CHOICES = [
  { value: "records", label: "Attendance" },
  { value: "holidays", label: "Holidays" },
] as const;

export function Calendar(): ReactNode {
  const [mode, setMode] = useState<"records" | "holidays">("records");
  const currentMonth = useStoreValue(({ data: { semester }, now }) =>
    getMonthStart(clampDate(now.date, semester.startDate, semester.endDate)),
  );
  // The month that the student turned to is forgotten when the date enters a new month.
  const [selection, setSelection] = useState({ month: currentMonth, madeIn: currentMonth });
  const month = selection.madeIn === currentMonth ? selection.month : currentMonth;
  const turnMonth = (step: number): void =>
    setSelection({ month: shiftMonth(month, step), madeIn: currentMonth });

  const header = (
    <ScreenHeader title={formatIsoDate(month, "monthYear")}>
      <Row gap="xxs">
        <IconButton
          isRepeatable
          icon="chevron-back"
          label="Previous month"
          onPress={() => turnMonth(-1)}
        />
        <IconButton
          isRepeatable
          icon="chevron-forward"
          label="Next month"
          onPress={() => turnMonth(1)}
        />
      </Row>
    </ScreenHeader>
  );
  const modeSwitch = (
    <SegmentedControl
      label="Calendar mode"
      choices={MODE_CHOICES}
      value={mode}
      onChange={setMode}
    />
  );

  if (mode === "holidays") {
    return <HolidayMode month={month} header={header} modeSwitch={modeSwitch} />;
  }
  return (
    <Screen isTab header={header}>
      {modeSwitch}
      <RecordsMode month={month} />
    </Screen>
  );
}
