import { useState, type ReactNode } from "react";
import { NoSubjectsState } from "../../components/NoSubjectsState";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { SegmentedControl } from "../../components/UI/SegmentedControl";
import type { DateRange } from "../../domain/dates";
import type { RangePreset } from "../../domain/planning/presets";
import { useStoreValue, useToday } from "../../hooks/useStore";
import { Predictor } from "./components/Predictor";
import { Triage } from "./components/Triage";

const TOOL_CHOICES = [
  { value: "predictor", label: "Bunk predictor" },
  { value: "triage", label: "Triage" },
] as const;

export function Plan(): ReactNode {
  const hasSubjects = useStoreValue((state) => state.data.subjects.length > 0);
  const [tool, setTool] = useState<"predictor" | "triage">("predictor");
  const [rangeSelection, setRangeSelection] = useState<RangePreset | DateRange>("nextWeek");
  const [attendableCount, setAttendableCount] = useState(1);
  const today = useToday();
  const isRangeOver = typeof rangeSelection !== "string" && rangeSelection.endDate < today;

  return (
    <Screen isTab header={<ScreenHeader title="Plan" />}>
      <SegmentedControl
        label="Planning tool"
        choices={TOOL_CHOICES}
        value={tool}
        onChange={setTool}
      />
      {!hasSubjects && (
        <NoSubjectsState message="With a timetable, Leeway shows what a trip or a skipped class would cost." />
      )}
      {hasSubjects && tool === "predictor" && (
        <Predictor
          selection={isRangeOver ? "nextWeek" : rangeSelection}
          onChange={setRangeSelection}
        />
      )}
      {hasSubjects && tool === "triage" && (
        <Triage attendableCount={attendableCount} onChange={setAttendableCount} />
      )}
    </Screen>
  );
}
