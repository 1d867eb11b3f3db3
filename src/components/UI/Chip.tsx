import type { ReactNode } from "react";
import { View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from "../../constants/tokens";
import { createStyleHook } from "../../hooks/usePalette";
import { ColorDot } from "./ColorDot";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Set on every chip of a group of choices; leave undefined on a chip that acts as a button. */
  isSelected?: boolean;
  dotColor?: string;
  accessibilityLabel?: string;
  children?: ReactNode;
}

export function Chip({
  label,
  onPress,
  isSelected,
  dotColor,
  accessibilityLabel,
  children,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {dotColor !== undefined && <ColorDot color={dotColor} />}
        <Text variant="captionStrong" color={isSelected ? "primary" : "text"} style={styles.label}>
          {label}
        </Text>
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  touchArea: { minHeight: MIN_TOUCH_SIZE, maxWidth: "100%", justifyContent: "center" },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: "transparent",
    backgroundColor: palette.raised,
  },
  selected: { borderStyle: "dashed", borderColor: palette.primary, backgroundColor: "transparent" },
  label: { flexShrink: 1 },
}));
