import type { ReactNode } from "react";
import { Card } from "../../../components/UI/Card";
import { ChipGroup } from "../../../components/UI/ChipGroup";
import { InlineMessage } from "../../../components/UI/InlineMessage";
import { Text } from "../../../components/UI/Text";

interface BatchQuestionProps {
  batches: readonly string[];
  ownBatch: string;
  /** Undefined until the student answers. */
  value: string | undefined;
  showsErrors: boolean;
  onChange: (batch: string) => void;
}

export function BatchQuestion({
  batches,
  ownBatch,
  value,
  showsErrors,
  onChange,
}: BatchQuestionProps): ReactNode {
  const choices = [
    ...batches.map((batch) => ({ value: batch, label: batch })),
    { value: batches.includes(ownBatch) ? "" : ownBatch, label: "None of these" },
  ];
  return (
    <Card gap="xs">
      <Text role="heading" variant="titleSmall">
        Which batch are you in?
      </Text>
      <ChipGroup
        label="Your batch"
        isLabelHidden
        choices={choices}
        value={value}
        onChange={onChange}
      />
      {showsErrors && value === undefined && (
        <InlineMessage tone="error" text="Choose your batch, so that the right labs count." />
      )}
    </Card>
  );
}
