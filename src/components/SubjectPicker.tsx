import type { ReactNode } from "react";
import { useStoreValue } from "../hooks/useStore";
import { ChipGroup } from "./UI/ChipGroup";
import { InlineMessage } from "./UI/InlineMessage";
import { Column } from "./UI/Layout";

interface SubjectPickerProps {
  value: string | undefined;
  onChange: (subjectId: string) => void;
  showsErrors: boolean;
}

export function SubjectPicker({ value, onChange, showsErrors }: SubjectPickerProps): ReactNode {
  const subjects = useStoreValue((state) => state.data.subjects);
  const choices = subjects.map(({ id, name, color }) => ({
    value: id,
    label: name,
    dotColor: color,
  }));
  return (
    <Column gap="xs">
      {showsErrors && value === undefined && (
        <InlineMessage tone="error" text="Choose a subject." />
      )}
      <ChipGroup label="Subject" choices={choices} value={value} onChange={onChange} />
    </Column>
  );
}
