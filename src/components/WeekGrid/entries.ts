import type {
  SharedSlot,
  SharedSubject,
  SharedTimetable,
} from "../../domain/codes/sharedTimetable";
import type { WeeklyEntry } from "../../domain/schedule/weekLayout";
import { getShortName } from "../../domain/subjects/names";

export interface GridEntry extends WeeklyEntry {
  id: string;
  label: string;
  color: string;
  /** Shown under the label where the block is tall enough. */
  detail?: string;
  accessibilityLabel?: string;
  isFaint?: boolean;
  isHighlighted?: boolean;
}

export function createSharedGridEntries(
  { subjects }: SharedTimetable,
  getEmphasis?: (subject: SharedSubject, slot: SharedSlot) => Partial<GridEntry>,
): GridEntry[] {
  return subjects.flatMap((subject) =>
    subject.slots.map((slot, index) => ({
      ...slot,
      id: `${index} ${subject.name}`,
      label: getShortName(subject),
      color: subject.color,
      detail: slot.batch,
      ...getEmphasis?.(subject, slot),
    })),
  );
}
