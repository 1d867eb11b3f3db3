import type { Slot, Subject } from "../../domain/schema";
import type { WeeklyEntry } from "../../domain/schedule/weekLayout";
import { getShortName } from "../../domain/subjects/names";

export interface GridEntry extends WeeklyEntry {
  id: string;
  label: string;
  color: string;
  /** Second line, shown only in the interactive grid. */
  detail?: string;
  accessibilityLabel?: string;
  isFaint?: boolean;
  isHighlighted?: boolean;
}

export function createGridEntry(
  id: string,
  subject: Pick<Subject, "name" | "code" | "color">,
  { weekday, start, end }: Pick<Slot, "weekday" | "start" | "end">,
): GridEntry {
  return { id, weekday, start, end, label: getShortName(subject), color: subject.color };
}
