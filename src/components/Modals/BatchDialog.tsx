import { useState, type ReactNode } from "react";
import { parseBatch } from "../../domain/input/slot";
import { ChipGroup } from "../UI/ChipGroup";
import { TextField } from "../UI/TextField";
import { Dialog } from "./Dialog";

interface BatchDialogProps {
  batches: readonly string[];
  value: string;
  onSelect: (batch: string) => void;
  onClose: () => void;
}

export function BatchDialog({ batches, value, onSelect, onClose }: BatchDialogProps): ReactNode {
  const [text, setText] = useState("");
  const { value: typedBatch, error } = parseBatch(text);
  return (
    <Dialog
      title="Which batch are you in?"
      message="Only your batch's classes count for you. The others stay on the timetable for sharing."
      actions={
        typedBatch ? [{ label: `I'm in ${typedBatch}`, onPress: () => onSelect(typedBatch) }] : []
      }
      onClose={onClose}
    >
      <ChipGroup
        label="Your batch"
        choices={batches.map((batch) => ({ value: batch, label: batch }))}
        value={value}
        onChange={onSelect}
      />
      <TextField
        label="Another batch"
        autoCapitalize="characters"
        value={text}
        onChangeText={setText}
        error={error}
      />
    </Dialog>
  );
}
