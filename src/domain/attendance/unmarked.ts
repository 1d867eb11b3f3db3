import { getEarliestDate, getLatestDate, type IsoDate } from "../dates";
import { hasEnded, listUnrecorded, type Occurrence } from "../schedule/occurrences";
import type { AppData } from "../schema";
import { getSubject } from "../subjects/lookup";
import type { DateTime } from "../times";
import { isInBaseline } from "./baseline";

/** Classes in the range that no figure counts yet: without a session, and outside the baseline. */
export function listUncounted(data: AppData, startDate: IsoDate, endDate: IsoDate): Occurrence[] {
  return listUnrecorded(data, startDate, endDate).filter(
    ({ subjectId, date }) => !isInBaseline(getSubject(data, subjectId), date),
  );
}

/** Classes that have ended and still need a mark, oldest first. */
export function listUnmarked(
  data: AppData,
  now: DateTime,
  sinceDate: IsoDate | null = null,
): Occurrence[] {
  const startDate = getLatestDate(data.semester.startDate, sinceDate);
  const endDate = getEarliestDate(data.semester.endDate, now.date);
  return listUncounted(data, startDate, endDate).filter((occurrence) => hasEnded(occurrence, now));
}
