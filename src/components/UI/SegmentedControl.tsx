import type { ReactNode } from "react";
import { View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from "../../constants/tokens";
import { createStyleHook } from "../../hooks/usePalette";
import type { ChoiceProps } from "./ChipGroup";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="labelStrong" color={isSelected ? "primary" : "muted"} align="center">
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: { flexDirection: "row", borderRadius: RADIUS.control, backgroundColor: palette.surface },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    padding: SPACE.xxs,
    borderRadius: RADIUS.control,
    // The inset is a border so that it stays part of the touch target.
    borderWidth: SPACE.xs,
    borderColor: palette.surface,
  },
  selected: { backgroundColor: palette.raised },
}));
