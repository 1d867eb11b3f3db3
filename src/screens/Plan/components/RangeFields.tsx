import { useState, type ReactNode } from "react";
import { DateRangeSheet } from "../../../components/Modals/DateRangeSheet";
import { DateButton } from "../../../components/UI/DateButton";
import { Column, Row } from "../../../components/UI/Layout";
import type { DateRange } from "../../../domain/dates";
import { useToday } from "../../../hooks/useStore";
import { formatIsoDate } from "../../../utils/dateText";

const BOUNDS = [
  { bound: "startDate", label: "From" },
  { bound: "endDate", label: "To" },
] as const;

interface RangeFieldsProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

export function RangeFields({ value, onChange }: RangeFieldsProps): ReactNode {
  const today = useToday();
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);
  return (
    <Row align="flex-start">
      {BOUNDS.map(({ bound, label }) => (
        <Column key={bound} fill>
          <DateButton
            label={label}
            text={formatIsoDate(value[bound], "shortWithWeekday")}
            onPress={() => setEditedBound(bound)}
          />
        </Column>
      ))}
      {editedBound && (
        <DateRangeSheet
          title="Days away"
          value={value}
          minDate={today}
          initialBound={editedBound}
          onChange={onChange}
          onClose={() => setEditedBound(null)}
        />
      )}
    </Row>
  );
}
