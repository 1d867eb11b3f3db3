import type { ReactNode } from "react";
import { parseTallyInput, type TallyInput } from "../domain/input/numbers";
import { Row } from "./UI/Layout";
import { TextField } from "./UI/TextField";

const FIELDS = [
  { key: "attended", label: "Attended so far" },
  { key: "held", label: "Held so far" },
] as const;

interface TallyFieldsProps {
  value: TallyInput;
  onChange: (value: TallyInput) => void;
  showsErrors: boolean;
}

export function TallyFields({ value, onChange, showsErrors }: TallyFieldsProps): ReactNode {
  const results = parseTallyInput(value);
  return (
    <Row align="flex-start">
      {FIELDS.map(({ key, label }) => (
        <TextField
          key={key}
          fill
          label={label}
          placeholder="0"
          keyboardType="number-pad"
          selectTextOnFocus
          value={value[key]}
          onChangeText={(text) => onChange({ ...value, [key]: text })}
          error={showsErrors && results[key].error}
        />
      ))}
    </Row>
  );
}
