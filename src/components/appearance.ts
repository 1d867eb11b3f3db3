import type { ColorRole } from "../constants/palettes";
import type { Zone } from "../domain/attendance/tally";
import type { Session, Status } from "../domain/schema";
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

/** An extra class is an E, and its colour shows its status. */
export function getSessionLetter({ isExtra, status }: Session): string {
  return isExtra ? "E" : STATUS_APPEARANCE[status].letter;
}

export function describeSession({ isExtra, status }: Session): string {
  return STATUS_APPEARANCE[status].label + (isExtra ? " (extra)" : "");
}
