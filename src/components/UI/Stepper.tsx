import type { ReactNode } from "react";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { Text } from "./Text";

interface StepperProps {
  value: number;
  maxValue: number;
  onChange: (value: number) => void;
}

export function Stepper({ value, maxValue, onChange }: StepperProps): ReactNode {
  const text = `${value} of ${maxValue}`;
  useAnnouncement(text);
  return (
    <Row gap="lg" justify="center">
      <IconButton
        isRepeatable
        isFilled
        icon="remove"
        label="Fewer"
        isDisabled={value === 0}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="figure">{text}</Text>
      <IconButton
        isRepeatable
        isFilled
        icon="add"
        label="More"
        isDisabled={value === maxValue}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
