import type {
  SharedSlot,
  SharedSubject,
  SharedTimetable,
} from "../../domain/codes/sharedTimetable";
import type { WeeklyEntry } from "../../domain/schedule/weekLayout";
import type { Slot, Subject } from "../../domain/schema";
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

export function createSharedGridEntries(
  { subjects }: SharedTimetable,
  isFaint: (subject: SharedSubject, slot: SharedSlot) => boolean = () => false,
): GridEntry[] {
  return subjects.flatMap((subject) =>
    subject.slots.map((slot, index) => ({
      ...createGridEntry(`${index} ${subject.name}`, subject, slot),
      isFaint: isFaint(subject, slot),
    })),
  );
}
