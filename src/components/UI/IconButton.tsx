import type { ReactNode } from "react";
import type { ColorRole } from "../../constants/palettes";
import { MIN_TOUCH_SIZE, RADIUS } from "../../constants/tokens";
import { createStyleHook } from "../../hooks/usePalette";
import { createGlow } from "../../utils/colors";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  isFilled?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFilled,
  isDisabled,
  isRepeatable,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon name={icon} size={24} color={isFilled ? "onPrimary" : color} />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  filled: { backgroundColor: palette.primary, ...createGlow(palette, palette.primary) },
}));
