import type { ReactNode } from "react";
import type { ColorRole } from "../../constants/palettes";
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from "../../constants/tokens";
import { createStyleHook } from "../../hooks/usePalette";
import { createGlow } from "../../utils/colors";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LABEL_COLORS = {
  primary: "onPrimary",
  danger: "onPrimary",
  tonal: "text",
  outline: "text",
  link: "primary",
  dangerLink: "danger",
} satisfies Record<string, ColorRole>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Shares the width of its row equally with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  accessibilityLabel,
  isDisabled,
  fill,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.base, styles[variant], fill && styles.fill]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={color === "onPrimary" ? "bodyStrong" : "labelStrong"}
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const LINK_STYLE = { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.xs };

const useStyles = createStyleHook((palette) => ({
  base: {
    minHeight: 48,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  fill: { flex: 1 },
  label: { flexShrink: 1, textAlign: "center" },
  primary: {
    minHeight: 52,
    backgroundColor: palette.primary,
    ...createGlow(palette, palette.primary),
  },
  danger: { minHeight: 52, backgroundColor: palette.danger },
  tonal: { backgroundColor: palette.raised },
  outline: { borderWidth: 1, borderStyle: "dashed", borderColor: palette.muted },
  link: LINK_STYLE,
  dangerLink: LINK_STYLE,
}));
