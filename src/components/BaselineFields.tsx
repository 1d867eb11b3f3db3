import type { ReactNode } from "react";
import { needsBaselineDate, type BaselineInput } from "../domain/input/baseline";
import { formatIsoDate } from "../utils/dateText";
import { BaselineDateField } from "./BaselineDateField";
import { TallyFields } from "./TallyFields";
import { Button } from "./UI/Button";
import { Row } from "./UI/Layout";
import { Text } from "./UI/Text";
import { ToggleRow } from "./UI/ToggleRow";

interface BaselineFieldsProps {
  /** Undefined for a subject that is not saved yet. */
  subjectId: string | undefined;
  value: BaselineInput;
  onChange: (value: BaselineInput) => void;
  showsErrors: boolean;
}

export function BaselineFields({
  subjectId,
  value,
  onChange,
  showsErrors,
}: BaselineFieldsProps): ReactNode {
  const { baseAsOf, baseHeld } = value.saved;
  const asksForDate = subjectId !== undefined && needsBaselineDate(value);

  return (
    <>
      <TallyFields
        value={value.counts}
        onChange={(counts) => onChange({ ...value, counts })}
        showsErrors={showsErrors}
      />
      {asksForDate && !value.isCorrection && (
        <BaselineDateField
          subjectIds={[subjectId]}
          value={value.date}
          onChange={(date) => onChange({ ...value, date })}
        />
      )}
      {asksForDate && (
        <ToggleRow
          role="checkbox"
          title="I'm only correcting my starting numbers"
          detail="Your records are still added on top."
          isOn={value.isCorrection}
          onChange={(isCorrection) => onChange({ ...value, isCorrection })}
        />
      )}
      {!asksForDate && value.hasHistory && baseHeld > 0 && (
        <Row>
          <Text variant="caption" color="muted" fill>
            {baseAsOf
              ? `These run up to ${formatIsoDate(baseAsOf, "medium")}.`
              : "Every record is added to these."}
          </Text>
          <Button
            variant="link"
            label={baseAsOf ? "Change day" : "Set a day"}
            onPress={() =>
              onChange({ ...value, isEditingDate: true, date: baseAsOf ?? value.date })
            }
          />
        </Row>
      )}
    </>
  );
}
