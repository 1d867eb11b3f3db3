import { updateById } from "../collections";
import { shiftDate, toIsoDate, type IsoDate } from "../dates";
import { hasEnded, listUnrecorded, sumWeightsBySubject } from "../schedule/occurrences";
import type { AppData, Subject } from "../schema";
import { getSubjectSessions } from "../subjects/lookup";
import type { DateTime } from "../times";
import { tallySessions } from "./tally";

/** The college portal's numbers for one subject. */
export type Baseline = Pick<Subject, "baseAttended" | "baseHeld" | "baseAsOf">;

/** True when the portal's numbers already count the subject's classes on `date`. */
export function isInBaseline({ baseAsOf }: Baseline, date: IsoDate): boolean {
  return baseAsOf !== null && date <= baseAsOf;
}

/** True when an undated baseline was entered after `date`, and so probably counts its classes. */
export function mayBeInBaseline(
  { baseHeld, baseAsOf, createdAt }: Subject,
  date: IsoDate,
): boolean {
  return baseHeld > 0 && baseAsOf === null && date < toIsoDate(new Date(createdAt));
}

/** True when the subject's baseline counts classes that have no session. */
export function hasUnrecordedClasses(data: AppData, subject: Subject): boolean {
  const covered = getSubjectSessions(data, subject.id).filter(({ date }) =>
    isInBaseline(subject, date),
  );
  return tallySessions(covered).held < subject.baseHeld;
}

export interface BaselineUpdate {
  subjectId: string;
  baseline: Partial<Baseline>;
}

export function setBaselines(data: AppData, updates: readonly BaselineUpdate[]): AppData {
  return updates.reduce(
    (updated, { subjectId, baseline }) => ({
      ...updated,
      subjects: updateById<Subject>(updated.subjects, subjectId, baseline),
    }),
    data,
  );
}

/** True when an undated baseline could count a class of any of the subjects a second time. */
export function hasClassHistory(
  data: AppData,
  subjectIds: readonly string[],
  now: DateTime,
): boolean {
  return (
    subjectIds.some((subjectId) => getSubjectSessions(data, subjectId).length > 0) ||
    listUnrecorded(data, data.semester.startDate, now.date).some(
      (occurrence) => subjectIds.includes(occurrence.subjectId) && hasEnded(occurrence, now),
    )
  );
}

function countUnmarkedBefore(data: AppData, today: IsoDate): Map<string, number> {
  return sumWeightsBySubject(listUnrecorded(data, data.semester.startDate, shiftDate(today, -1)));
}

/** Ids of the subjects with an undated baseline that gained past classes from a timetable change. */
export function findAmbiguousBaselines(before: AppData, after: AppData, today: IsoDate): string[] {
  if (before.slots === after.slots && before.semester === after.semester) return [];
  const undated = after.subjects.filter(({ baseHeld, baseAsOf }) => baseHeld > 0 && !baseAsOf);
  if (undated.length === 0) return [];

  const countsBefore = countUnmarkedBefore(before, today);
  const countsAfter = countUnmarkedBefore(after, today);
  return undated
    .map((subject) => subject.id)
    .filter((id) => (countsAfter.get(id) ?? 0) > (countsBefore.get(id) ?? 0));
}
