import type { ReactNode } from "react";
import { ZONE_APPEARANCE } from "../../../components/appearance";
import { DateField } from "../../../components/DateField";
import { Banner } from "../../../components/UI/Banner";
import { ChipGroup } from "../../../components/UI/ChipGroup";
import { InlineMessage } from "../../../components/UI/InlineMessage";
import { Column, Row } from "../../../components/UI/Layout";
import { countDaysBetween, getLatestDate, type DateRange } from "../../../domain/dates";
import { predictAbsence } from "../../../domain/planning/predictor";
import { getPresetRange, type RangePreset } from "../../../domain/planning/presets";
import { useAppData, useToday } from "../../../hooks/useStore";
import { formatExclusions, formatVerdict } from "../../../utils/planningText";
import { formatClassCount, formatCount } from "../../../utils/plurals";
import { PredictionCard } from "./PredictionCard";
import { UnmarkedWarning } from "./UnmarkedWarning";

const PRESET_CHOICES = [
  { value: "tomorrow", label: "Tomorrow" },
  { value: "thisFriday", label: "This Friday" },
  { value: "nextWeek", label: "Next week" },
] as const;

interface PredictorProps {
  selection: RangePreset | DateRange;
  onChange: (selection: RangePreset | DateRange) => void;
}

export function Predictor({ selection, onChange }: PredictorProps): ReactNode {
  const data = useAppData();
  const today = useToday();
  const selectedRange =
    typeof selection === "string" ? getPresetRange(selection, data, today) : selection;
  // A range picked earlier can have begun since, and a later start moves the end with it.
  const startDate = getLatestDate(selectedRange.startDate, today);
  const endDate = getLatestDate(selectedRange.endDate, startDate);

  const prediction = predictAbsence(data, { startDate, endDate }, today);
  const isHarmful =
    prediction.missedClassCount > 0 && prediction.subjects.some(({ zone }) => zone === "below");
  const { icon, color } = ZONE_APPEARANCE[isHarmful ? "below" : "safe"];
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const exclusions = formatExclusions(prediction);

  return (
    <>
      <Column gap="sm">
        <Row align="flex-start">
          <DateField
            fill
            label="From"
            dateStyle="shortWithWeekday"
            value={startDate}
            minDate={today}
            onChange={(date) => onChange({ startDate: date, endDate })}
          />
          <DateField
            fill
            label="To"
            dateStyle="shortWithWeekday"
            value={endDate}
            minDate={startDate}
            onChange={(date) => onChange({ startDate, endDate: date })}
          />
        </Row>
        <ChipGroup
          label="Quick ranges"
          isLabelHidden
          choices={PRESET_CHOICES}
          value={selection}
          onChange={onChange}
        />
      </Column>
      <Banner
        icon={icon}
        color={color}
        title={formatVerdict(prediction)}
        message={`You would miss ${formatClassCount(prediction.missedClassCount)} over ${formatCount(dayCount, "day")}.`}
      />
      {exclusions !== null && <InlineMessage text={exclusions} />}
      <UnmarkedWarning />
      {prediction.subjects.map((subjectPrediction) => (
        <PredictionCard key={subjectPrediction.subject.id} prediction={subjectPrediction} />
      ))}
    </>
  );
}
