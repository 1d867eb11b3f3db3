import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import { RADIUS, SPACE } from "../../constants/tokens";
import { createStyleHook, usePalette } from "../../hooks/usePalette";
import { applyOpacity, createGlow } from "../../utils/colors";

export function HeroCard({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const opacity = palette.name === "dark" ? 0.2 : 0.1;
  return (
    <LinearGradient
      colors={[applyOpacity(palette.primary, opacity), applyOpacity(palette.secondary, opacity)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
      {...props}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: applyOpacity(palette.primary, 0.55),
    ...createGlow(palette, palette.primary),
  },
}));
