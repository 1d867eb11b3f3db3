import { useState, type ReactNode } from "react";
import { NameSchema, OptionalNameSchema } from "../../domain/fieldSchemas";
import { parseText } from "../../domain/input/text";
import { Button } from "../UI/Button";
import { TextField } from "../UI/TextField";
import { Sheet } from "./Sheet";

interface NameSheetProps {
  title: string;
  subtitle?: string;
  label: string;
  placeholder?: string;
  initialName?: string;
  isOptional?: boolean;
  onSubmit: (name: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function NameSheet({
  label,
  placeholder,
  initialName = "",
  isOptional,
  onSubmit,
  children,
  ...sheetProps
}: NameSheetProps): ReactNode {
  const [text, setText] = useState(initialName);
  const [showsErrors, setShowsErrors] = useState(false);
  const name = parseText(isOptional ? OptionalNameSchema : NameSchema, text);

  function submitForm(): void {
    setShowsErrors(true);
    if (name.isValid) onSubmit(name.value);
  }

  return (
    <Sheet
      hasEdits={text !== initialName}
      footer={<Button label="Save" onPress={submitForm} />}
      {...sheetProps}
    >
      <TextField
        label={label}
        placeholder={placeholder}
        autoFocus={initialName === ""}
        autoCapitalize="words"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitForm}
        error={(showsErrors || text.trim() !== "") && name.error}
      />
      {children}
    </Sheet>
  );
}
