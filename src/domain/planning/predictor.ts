import { isInBaseline } from "../attendance/baseline";
import {
  projectSummary,
  sortWorstFirst,
  summarizeSemester,
  type SubjectSummary,
} from "../attendance/summary";
import { addAttended, addMissed } from "../attendance/tally";
import { listUncounted } from "../attendance/unmarked";
import { listDates, type DateRange, type IsoDate } from "../dates";
import { getSessionsOn, hasEnded, sumWeightsBySubject } from "../schedule/occurrences";
import { findHoliday, getScheduledSlots } from "../schedule/schedule";
import { getMinimumFrom } from "../schedule/slotHistory";
import type { AppData, Slot } from "../schema";
import { updateSemester } from "../semester/settings";
import { getSubject } from "../subjects/lookup";
import type { DateTime } from "../times";

export type ExclusionReason =
  "afterSemester" | "beforeSemester" | "holiday" | "marked" | "inBaseline" | "beforeSlot";

/** Its own figures are the prediction: the current ones, with every class in the range missed. */
export interface SubjectPrediction extends SubjectSummary {
  current: SubjectSummary;
  missedPeriods: number;
  /** The prediction with every class before the range attended. Null when there is no such class. */
  withPerfectLeadUp: SubjectSummary | null;
  periodsAfterRange: number;
}

export interface Prediction {
  /** The subjects with a class in the range, the worst first. */
  subjects: SubjectPrediction[];
  unaffectedSubjects: SubjectSummary[];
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

/** `range` must not start before today. */
export function predictAbsence(data: AppData, range: DateRange, now: DateTime): Prediction {
  const upcoming = listUncounted(data, now.date, data.semester.endDate);
  const missedClasses = upcoming.filter(
    ({ date }) => range.startDate <= date && date <= range.endDate,
  );
  const missedBySubject = sumWeightsBySubject(missedClasses);
  const leadUpBySubject = sumWeightsBySubject(
    upcoming.filter(
      (occurrence) => occurrence.date < range.startDate && !hasEnded(occurrence, now),
    ),
  );
  const laterBySubject = sumWeightsBySubject(upcoming.filter(({ date }) => date > range.endDate));

  const predictions = summarizeSemester(data).subjects.map((current): SubjectPrediction => {
    const missedPeriods = missedBySubject.get(current.subject.id) ?? 0;
    const leadUpPeriods = leadUpBySubject.get(current.subject.id);
    const predicted = addMissed(current, missedPeriods);
    return {
      ...projectSummary(current, predicted),
      current,
      missedPeriods,
      withPerfectLeadUp: leadUpPeriods
        ? projectSummary(current, addAttended(predicted, leadUpPeriods))
        : null,
      periodsAfterRange: laterBySubject.get(current.subject.id) ?? 0,
    };
  });
  return {
    subjects: sortWorstFirst(predictions.filter(({ missedPeriods }) => missedPeriods > 0)),
    unaffectedSubjects: predictions.filter(({ missedPeriods }) => missedPeriods === 0),
    missedClassCount: missedClasses.length,
    exclusionCounts: countExclusions(data, range),
  };
}
