import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";
import type { ColorRole } from "../../constants/palettes";
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from "../../constants/tokens";
import { usePalette } from "../../hooks/usePalette";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: "center" | "right";
  /** Takes the free width of its row, and wraps within it. */
  fill?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  align,
  fill,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        align && styles[align],
        fill && styles.fill,
        { color: palette[color] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  center: { textAlign: "center" },
  right: { textAlign: "right" },
  fill: { flex: 1 },
});
