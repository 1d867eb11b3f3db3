import { useState, type ReactNode } from "react";
import { useStoreValue } from "../hooks/useStore";
import { SubjectTitle } from "./SubjectTitle";
import { Button } from "./UI/Button";
import { ChipGroup } from "./UI/ChipGroup";
import { Row } from "./UI/Layout";

export const MISSING_SUBJECT_ERROR = "Choose a subject.";

interface SubjectPickerProps {
  value: string | undefined;
  onChange: (subjectId: string) => void;
}

/** Collapses to one row once a subject is chosen, which brings the rest of the form into view. */
export function SubjectPicker({ value, onChange }: SubjectPickerProps): ReactNode {
  const subjects = useStoreValue((state) => state.data.subjects);
  const [isChanging, setIsChanging] = useState(false);
  const subject = subjects.find(({ id }) => id === value);

  if (subject && !isChanging) {
    return (
      <Row>
        <SubjectTitle fill subject={subject} />
        {subjects.length > 1 && (
          <Button
            variant="link"
            label="Change"
            accessibilityLabel="Change subject"
            onPress={() => setIsChanging(true)}
          />
        )}
      </Row>
    );
  }

  return (
    <ChipGroup
      label="Subject"
      choices={subjects.map(({ id, name, color }) => ({ value: id, label: name, dotColor: color }))}
      value={value}
      onChange={(subjectId) => {
        setIsChanging(false);
        onChange(subjectId);
      }}
    />
  );
}
