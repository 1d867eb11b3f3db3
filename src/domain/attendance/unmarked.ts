import { getEarliestDate, getLatestDate, type IsoDate } from "../dates";
import {
  hasEnded,
  listOccurrences,
  sumWeightsBySubject,
  type Occurrence,
} from "../schedule/occurrences";
import type { AppData } from "../schema";
import { getSubject } from "../subjects/lookup";
import type { DateTime } from "../times";
import { isInBaseline } from "./baseline";

/** Classes in the range that no figure counts yet: without a session, and outside the baseline. */
export function listUncounted(data: AppData, startDate: IsoDate, endDate: IsoDate): Occurrence[] {
  return listOccurrences(data, startDate, endDate).filter(
    ({ session, subjectId, date }) => !session && !isInBaseline(getSubject(data, subjectId), date),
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

/** Unmarked periods from `today` to the semester's end, by subject id. */
export function countRemainingPeriods(data: AppData, today: IsoDate): Map<string, number> {
  const counts = sumWeightsBySubject(listUncounted(data, today, data.semester.endDate));
  // A subject without slots gets no entry: its remaining classes are unknown, not 0.
  return new Map(data.slots.map(({ subjectId }) => [subjectId, counts.get(subjectId) ?? 0]));
}
