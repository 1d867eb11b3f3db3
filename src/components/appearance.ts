import type { ColorRole } from "../constants/palettes";
import type { Zone } from "../domain/attendance/tally";
import type { Status } from "../domain/schema";
import type { IconName } from "./UI/Icon";

interface Appearance {
  label: string;
  color: ColorRole;
  icon: IconName;
}

export const STATUS_APPEARANCE: Record<Status, Appearance & { letter: string }> = {
  present: { label: "Present", letter: "P", color: "success", icon: "checkmark" },
  absent: { label: "Absent", letter: "A", color: "danger", icon: "close" },
  cancelled: { label: "Cancelled", letter: "C", color: "muted", icon: "remove" },
};

export const ZONE_APPEARANCE: Record<Zone, Appearance> = {
  below: { label: "Below", color: "danger", icon: "alert-circle" },
  edge: { label: "On edge", color: "warning", icon: "warning" },
  safe: { label: "Safe", color: "success", icon: "checkmark-circle" },
  empty: { label: "Not started", color: "muted", icon: "ellipse-outline" },
};
