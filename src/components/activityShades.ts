import type { ViewStyle } from "react-native";
import type { Palette } from "../constants/palettes";
import type { ActivityDay } from "../domain/attendance/activity";
import type { IsoDate } from "../domain/dates";
import { applyOpacity } from "../utils/colors";

export const SHADE_LABELS = {
  all: "All attended",
  most: "Half or more",
  few: "Under half",
  missed: "All missed",
  unmarked: "Unmarked",
  holiday: "Holiday",
  empty: "No classes",
};

export type Shade = keyof typeof SHADE_LABELS;

export function getShade(day: ActivityDay, today: IsoDate): Shade {
  const { attended, held } = day;
  if (day.isHoliday) return "holiday";
  if (held === 0) return day.hasUncountedClass && day.date < today ? "unmarked" : "empty";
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
    case "unmarked":
      return { borderWidth: 1, borderStyle: "dashed", borderColor: palette.muted };
    case "holiday":
      return { backgroundColor: applyOpacity(palette.secondary, 0.3) };
    case "empty":
      return { backgroundColor: palette.raised };
  }
}
