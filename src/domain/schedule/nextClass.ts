import { shiftDate } from "../dates";
import type { AppData } from "../schema";
import type { DateTime } from "../times";
import { getOccurrencesOn, hasEnded, type Occurrence } from "./occurrences";

/** The class in progress or else the next to start, skipping cancelled ones. */
export function findNextClass(data: AppData, now: DateTime): Occurrence | undefined {
  for (let date = now.date; date <= data.semester.endDate; date = shiftDate(date, 1)) {
    const nextClass = getOccurrencesOn(data, date).find(
      (occurrence) => !hasEnded(occurrence, now) && occurrence.session?.status !== "cancelled",
    );
    if (nextClass) return nextClass;
  }
  return undefined;
}
