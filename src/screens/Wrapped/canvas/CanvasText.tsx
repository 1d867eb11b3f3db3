import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { STORY_COLORS } from "../../../constants/storyThemes";
import { FONT_FAMILY } from "../../../constants/tokens";
import { useCanvas } from "./context";

const MIN_SCREEN_FONT_SIZE = 13;
const MAX_BODY_FONT_SCALE = 1.3;

export interface CanvasTextProps extends TextProps {
  size: number;
  variant?: "display" | "body" | "strong" | "overline";
  color?: string;
  isCentered?: boolean;
}

export function CanvasText({
  size,
  variant = "body",
  color = STORY_COLORS.text,
  isCentered,
  style,
  ...props
}: CanvasTextProps): ReactNode {
  const { scale, isImage } = useCanvas();
  const fontSize = isImage
    ? size * scale
    : Math.max(size * scale, Math.min(size - 2, MIN_SCREEN_FONT_SIZE));
  const variantStyles = {
    display: { fontFamily: FONT_FAMILY.figure, lineHeight: fontSize * 1.18 },
    body: {},
    strong: { fontWeight: "600" },
    overline: { fontWeight: "600", letterSpacing: fontSize * 0.1, textTransform: "uppercase" },
  } as const;

  return (
    <Text
      allowFontScaling={!isImage && variant === "body"}
      maxFontSizeMultiplier={MAX_BODY_FONT_SCALE}
      style={[
        { color, fontSize, lineHeight: fontSize * 1.35, textAlign: isCentered ? "center" : "left" },
        variantStyles[variant],
        style,
      ]}
      {...props}
    />
  );
}
