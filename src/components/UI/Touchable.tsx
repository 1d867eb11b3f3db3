import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { consumeSecondTap, recordTouchStart } from "./doubleTapGuard";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** By default, a double tap counts as one press. */
  isRepeatable?: boolean;
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({
  role = "button",
  style,
  disabled,
  isRepeatable,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onTouchStart={recordTouchStart}
      onPress={(event) => {
        const isSecondTap = consumeSecondTap();
        if (isRepeatable || !isSecondTap) onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
