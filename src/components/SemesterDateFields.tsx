import type { ReactNode } from "react";
import { countWeeks, type DateRange } from "../domain/dates";
import { getSemesterDatesError } from "../domain/schema";
import { formatCount } from "../utils/plurals";
import { DateField } from "./DateField";
import { InlineMessage } from "./UI/InlineMessage";
import { Row } from "./UI/Layout";
import { Text } from "./UI/Text";

interface SemesterDateFieldsProps {
  value: DateRange;
  onChange: (changes: Partial<DateRange>) => void;
}

export function SemesterDateFields({ value, onChange }: SemesterDateFieldsProps): ReactNode {
  const error = getSemesterDatesError(value);
  return (
    <>
      <Row align="flex-start">
        <DateField
          fill
          label="First day"
          dateStyle="shortWithYear"
          value={value.startDate}
          onChange={(startDate) => onChange({ startDate })}
        />
        <DateField
          fill
          label="Last day"
          dateStyle="shortWithYear"
          value={value.endDate}
          onChange={(endDate) => onChange({ endDate })}
        />
      </Row>
      {error ? (
        <InlineMessage tone="error" text={error} />
      ) : (
        <Text variant="caption" color="muted">
          {formatCount(countWeeks(value.startDate, value.endDate), "week")} of classes
        </Text>
      )}
    </>
  );
}
