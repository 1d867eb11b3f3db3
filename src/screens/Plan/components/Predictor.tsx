import type { ReactNode } from "react";
import { ZONE_APPEARANCE } from "../../../components/appearance";
import { Percentage } from "../../../components/Percentage";
import { SubjectTitle } from "../../../components/SubjectTitle";
import { Banner } from "../../../components/UI/Banner";
import { Button } from "../../../components/UI/Button";
import { Card } from "../../../components/UI/Card";
import { ChipGroup } from "../../../components/UI/ChipGroup";
import { EmptyState } from "../../../components/UI/EmptyState";
import { InlineMessage } from "../../../components/UI/InlineMessage";
import { Column, Row } from "../../../components/UI/Layout";
import { Text } from "../../../components/UI/Text";
import { UnmarkedWarning } from "../../../components/UnmarkedWarning";
import { listUnmarked } from "../../../domain/attendance/unmarked";
import { countDaysBetween, getLatestDate, type DateRange } from "../../../domain/dates";
import { predictAbsence } from "../../../domain/planning/predictor";
import { getPresetRange, type RangePreset } from "../../../domain/planning/presets";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useAppData, useNow } from "../../../hooks/useStore";
import { formatExclusions, formatVerdict } from "../../../utils/planningText";
import { formatClassCount, formatCount } from "../../../utils/plurals";
import { PredictionCard } from "./PredictionCard";
import { RangeFields } from "./RangeFields";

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
  const navigation = useAppNavigation();
  const data = useAppData();
  const now = useNow();
  if (now.date > data.semester.endDate) {
    return (
      <EmptyState
        icon="airplane"
        title="The semester is over"
        message="There is nothing left to miss."
      >
        <Button label="Start new semester" onPress={() => navigation.navigate("NewSemester")} />
      </EmptyState>
    );
  }

  const selectedRange =
    typeof selection === "string" ? getPresetRange(selection, data, now.date) : selection;
  // A range picked earlier can have begun since.
  const range = { ...selectedRange, startDate: getLatestDate(selectedRange.startDate, now.date) };
  const prediction = predictAbsence(data, range, now);
  const { icon, color } =
    ZONE_APPEARANCE[prediction.subjects.some(({ zone }) => zone === "below") ? "below" : "safe"];
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  const exclusions = formatExclusions(prediction);

  return (
    <>
      <Column gap="xs">
        <RangeFields value={range} onChange={onChange} />
        <ChipGroup
          label="Quick ranges"
          isLabelHidden
          choices={PRESET_CHOICES}
          value={selection}
          onChange={onChange}
        />
        <Banner
          icon={icon}
          color={color}
          title={formatVerdict(prediction)}
          message={`You would miss ${formatClassCount(prediction.missedClassCount)} over ${formatCount(dayCount, "day")}.`}
        />
      </Column>
      {exclusions !== null && <InlineMessage text={exclusions} />}
      <UnmarkedWarning count={listUnmarked(data, now).length} />
      {prediction.subjects.map((subjectPrediction) => (
        <PredictionCard key={subjectPrediction.subject.id} prediction={subjectPrediction} />
      ))}
      {prediction.unaffectedSubjects.length > 0 && (
        <Card>
          <Text role="heading" variant="overline" color="muted">
            No classes on these days
          </Text>
          {prediction.unaffectedSubjects.map((summary) => (
            <Row key={summary.subject.id}>
              <SubjectTitle fill subject={summary.subject} />
              <Percentage summary={summary} />
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}
