import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { RADIUS, SPACE, type Space } from "../../constants/tokens";
import { createStyleHook } from "../../hooks/usePalette";
import { Touchable } from "./Touchable";

interface CardProps extends ViewProps {
  gap?: Space;
  /** For a card of rows, which bring their own vertical padding. */
  isList?: boolean;
  onPress?: () => void;
}

export function Card({ gap = "sm", isList, onPress, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, isList ? styles.list : { gap: SPACE[gap] }, style];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

const useStyles = createStyleHook((palette) => ({
  card: {
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.surface,
    ...(palette.name === "light" && { boxShadow: "0 1px 4px rgba(38, 42, 69, 0.08)" }),
  },
  list: { paddingVertical: SPACE.xs },
}));
