import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/tokens";
import { Chip } from "./Chip";
import { Text } from "./Text";

export interface Choice<Value> {
  value: Value;
  label: string;
  dotColor?: string;
}

export interface ChoiceProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A single choice among chips, which wrap onto further lines. */
export function ChipGroup<Value>({
  label,
  choices,
  value,
  onChange,
  isLabelHidden,
}: ChoiceProps<Value> & { isLabelHidden?: boolean }): ReactNode {
  return (
    <View>
      {!isLabelHidden && (
        <Text variant="caption" color="muted">
          {label}
        </Text>
      )}
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {choices.map((choice) => (
          <Chip
            key={String(choice.value)}
            label={choice.label}
            dotColor={choice.dotColor}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.xs },
});
