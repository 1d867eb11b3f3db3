import type { ReactNode } from "react";
import { LIMITS } from "../constants/limits";
import { ChipGroup, type ChoiceProps } from "./UI/ChipGroup";

const WEIGHT_CHOICES = Array.from({ length: LIMITS.weight }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export function WeightPicker(props: Pick<ChoiceProps<number>, "value" | "onChange">): ReactNode {
  return <ChipGroup label="Counts as (periods)" choices={WEIGHT_CHOICES} {...props} />;
}
