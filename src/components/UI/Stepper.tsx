import type { ReactNode } from "react";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { Text } from "./Text";

interface StepperProps {
  value: number;
  maxValue: number;
  onChange: (value: number) => void;
}

export function Stepper({ value, maxValue, onChange }: StepperProps): ReactNode {
  return (
    <Row gap="lg" justify="center">
      <IconButton
        isFilled
        icon="remove"
        label="Fewer"
        isDisabled={value === 0}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="figure">
        {value} of {maxValue}
      </Text>
      <IconButton
        isFilled
        icon="add"
        label="More"
        isDisabled={value === maxValue}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
