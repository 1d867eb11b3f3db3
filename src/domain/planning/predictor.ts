import { isInBaseline } from "../attendance/baseline";
import {
  projectSummary,
  sortWorstFirst,
  summarizeSemester,
  type SubjectSummary,
} from "../attendance/summary";
import { addAttended, addMissed } from "../attendance/tally";
import { countRemainingPeriods, listUncounted } from "../attendance/unmarked";
import { listDates, shiftDate, type DateRange, type IsoDate } from "../dates";
import { getSessionsOn, sumWeightsBySubject } from "../schedule/occurrences";
import { findHoliday, getScheduledSlots } from "../schedule/schedule";
import { getMinimumFrom } from "../schedule/slotHistory";
import type { AppData, Slot } from "../schema";
import { updateSemester } from "../semester/settings";
import { getSubject } from "../subjects/lookup";

export type ExclusionReason =
  "afterSemester" | "beforeSemester" | "holiday" | "marked" | "inBaseline" | "beforeSlot";

/** Its own figures are the prediction: the current ones, with every class in the range missed. */
export interface SubjectPrediction extends SubjectSummary {
  current: SubjectSummary;
  missedPeriods: number;
  /** The prediction with every class before the range attended. Null when there is no such class. */
  withPerfectLeadUp: SubjectSummary | null;
  /** Periods outside the range that can still be attended. */
  remainingPeriods: number | undefined;
}

export interface Prediction {
  /** The worst first. */
  subjects: SubjectPrediction[];
  missedClassCount: number;
  exclusionCounts: Map<ExclusionReason, number>;
}

function getExclusionReason(data: AppData, slot: Slot, date: IsoDate): ExclusionReason | null {
  if (slot.from !== null && date < slot.from) {
    // Until a changed class begins, its earlier version runs, so nothing is left out.
    return getMinimumFrom(data, slot) === null ? "beforeSlot" : null;
  }
  if (date > data.semester.endDate) return "afterSemester";
  if (date < data.semester.startDate) return "beforeSemester";
  if (findHoliday(data, date)) return "holiday";
  if (getSessionsOn(data, date).some((session) => session.slotId === slot.id)) return "marked";
  return isInBaseline(getSubject(data, slot.subjectId), date) ? "inBaseline" : null;
}

function countExclusions(data: AppData, range: DateRange): Map<ExclusionReason, number> {
  const unrestrictedData = { ...updateSemester(data, range), holidays: [] };
  const counts = new Map<ExclusionReason, number>();
  for (const date of listDates(range.startDate, range.endDate)) {
    for (const slot of getScheduledSlots(unrestrictedData, date, { ignoreFrom: true })) {
      const reason = getExclusionReason(data, slot, date);
      if (reason) counts.set(reason, (counts.get(reason) ?? 0) + 1);
    }
  }
  return counts;
}

/** `range` must not start before `today`. */
export function predictAbsence(data: AppData, range: DateRange, today: IsoDate): Prediction {
  const missedClasses = listUncounted(data, range.startDate, range.endDate);
  const missedBySubject = sumWeightsBySubject(missedClasses);
  const leadUpBySubject = sumWeightsBySubject(
    listUncounted(data, today, shiftDate(range.startDate, -1)),
  );
  const remainingBySubject = countRemainingPeriods(data, today);

  const subjects = summarizeSemester(data).subjects.map((current): SubjectPrediction => {
    const missedPeriods = missedBySubject.get(current.subject.id) ?? 0;
    const leadUpPeriods = leadUpBySubject.get(current.subject.id);
    const remaining = remainingBySubject.get(current.subject.id);
    const predicted = addMissed(current, missedPeriods);
    return {
      ...projectSummary(current, predicted),
      current,
      missedPeriods,
      withPerfectLeadUp: leadUpPeriods
        ? projectSummary(current, addAttended(predicted, leadUpPeriods))
        : null,
      remainingPeriods: remaining === undefined ? undefined : remaining - missedPeriods,
    };
  });
  return {
    subjects: sortWorstFirst(subjects),
    missedClassCount: missedClasses.length,
    exclusionCounts: countExclusions(data, range),
  };
}
