import type { ViewStyle } from "react-native";
import type { Palette } from "../constants/palettes";
import type { Tally } from "../domain/attendance/tally";
import { applyOpacity } from "../utils/colors";

export const SHADE_LABELS = {
  all: "All attended",
  most: "Half or more",
  few: "Under half",
  missed: "All missed",
  empty: "No classes",
};

export type Shade = keyof typeof SHADE_LABELS;

export function getShade({ attended, held }: Tally): Shade {
  if (held === 0) return "empty";
  if (attended === 0) return "missed";
  if (attended === held) return "all";
  return 2 * attended >= held ? "most" : "few";
}

export function getShadeStyle(shade: Shade, palette: Palette): ViewStyle {
  switch (shade) {
    case "all":
      return { backgroundColor: palette.success };
    case "most":
      return { backgroundColor: applyOpacity(palette.success, 0.42) };
    case "few":
      return { backgroundColor: applyOpacity(palette.success, 0.18) };
    case "missed":
      return {
        backgroundColor: applyOpacity(palette.danger, 0.2),
        borderWidth: 1.5,
        borderColor: palette.danger,
      };
    case "empty":
      return { backgroundColor: palette.raised };
  }
}
