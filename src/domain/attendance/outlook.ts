import { groupBy } from "../collections";
import type { IsoDate } from "../dates";
import { sumWeightsBySubject } from "../schedule/occurrences";
import type { AppData } from "../schema";
import { listUncounted } from "./unmarked";

/** What can still change a subject's figure. */
export interface Outlook {
  /** Unmarked periods from today to the semester's end. */
  remainingPeriods: number;
  /** Unmarked classes before today. */
  unmarkedCount: number;
}

/** By subject id. A subject without slots has no entry: its remaining classes are unknown, not 0. */
export function computeOutlooks(data: AppData, today: IsoDate): Map<string, Outlook> {
  const uncounted = listUncounted(data, data.semester.startDate, data.semester.endDate);
  const remaining = sumWeightsBySubject(uncounted.filter(({ date }) => date >= today));
  const unmarked = groupBy(
    uncounted.filter(({ date }) => date < today),
    ({ subjectId }) => subjectId,
  );
  return new Map(
    data.slots.map(({ subjectId }) => [
      subjectId,
      {
        remainingPeriods: remaining.get(subjectId) ?? 0,
        unmarkedCount: unmarked.get(subjectId)?.length ?? 0,
      },
    ]),
  );
}
