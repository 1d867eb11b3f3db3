import type { ReactNode } from "react";
import { RADIUS, SPACE } from "../../constants/tokens";
import { createStyleHook } from "../../hooks/usePalette";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface DateButtonProps {
  label: string;
  text: string;
  isInvalid?: boolean;
  onPress: () => void;
}

export function DateButton({ label, text, isInvalid, onPress }: DateButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[styles.button, isInvalid && styles.invalid]}
    >
      <Row>
        <Text variant="caption" color="muted" fill>
          {label}
        </Text>
        <Icon name="calendar-outline" size={16} color="primary" />
      </Row>
      <Text variant="bodyStrong">{text}</Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  invalid: { borderColor: palette.danger },
}));
