import { groupBy, memoizeByReference } from "../collections";
import { isInBatch, isOpenSlot } from "../schedule/schedule";
import type { AppData, Subject } from "../schema";
import { getSubjectSessions } from "../subjects/lookup";
import { isInBaseline } from "./baseline";
import {
  addTallies,
  EMPTY_TALLY,
  getSurplus,
  getZone,
  tallySessions,
  type Tally,
  type Zone,
} from "./tally";

export interface Summary extends Tally {
  target: number;
  zone: Zone;
  /** The largest weight among the classes on the timetable: the most that one miss can cost. */
  missWeight: number;
  /** True when some class counts as several periods, so that counts need their unit. */
  isWeighted: boolean;
}

export interface SubjectSummary extends Summary {
  subject: Subject;
}

export interface SemesterSummary {
  overall: Summary;
  /** In the order of `data.subjects`. */
  subjects: SubjectSummary[];
}

/** The one source of every attendance figure on every screen. */
export const summarizeSemester = memoizeByReference((data: AppData): SemesterSummary => {
  const slotsBySubject = groupBy(
    data.slots.filter((slot) => isOpenSlot(slot) && isInBatch(slot, data.semester.batch)),
    (slot) => slot.subjectId,
  );

  const subjects = data.subjects.map((subject): SubjectSummary => {
    const sessions = getSubjectSessions(data, subject.id);
    const slots = slotsBySubject.get(subject.id) ?? [];
    const tally = addTallies(
      { attended: subject.baseAttended, held: subject.baseHeld },
      tallySessions(sessions.filter((session) => !isInBaseline(subject, session.date))),
    );
    const target = subject.target ?? data.profile.defaultTarget;
    const missWeight = Math.max(1, ...slots.map((slot) => slot.weight));
    const isWeighted = missWeight > 1 || sessions.some((session) => session.weight > 1);
    const zone = getZone(tally, target, missWeight);
    return { subject, ...tally, target, zone, missWeight, isWeighted };
  });

  const tally = subjects.reduce(addTallies, EMPTY_TALLY);
  const target = data.profile.defaultTarget;
  const missWeight = Math.max(1, ...subjects.map((summary) => summary.missWeight));
  const isWeighted = subjects.some((summary) => summary.isWeighted);
  const zone = getZone(tally, target, missWeight);
  return { overall: { ...tally, target, zone, missWeight, isWeighted }, subjects };
});

export function findSubjectSummary(data: AppData, subjectId: string): SubjectSummary | undefined {
  return summarizeSemester(data).subjects.find((summary) => summary.subject.id === subjectId);
}

/** The same subject and target, with a supposed `tally` in place of the real one. */
export function projectSummary(summary: SubjectSummary, tally: Tally): SubjectSummary {
  return { ...summary, ...tally, zone: getZone(tally, summary.target, summary.missWeight) };
}

type TargetedTally = Tally & { target: number };

/** Negative when `left` has the lower signed margin (share minus target). Needs `held` above 0. */
export function compareMargins(left: TargetedTally, right: TargetedTally): number {
  return getSurplus(left, left.target) * right.held - getSurplus(right, right.target) * left.held;
}

const ZONE_ORDER: Zone[] = ["below", "edge", "safe", "empty"];

export function sortWorstFirst<Item extends Summary>(summaries: readonly Item[]): Item[] {
  return [...summaries].sort(
    (left, right) =>
      ZONE_ORDER.indexOf(left.zone) - ZONE_ORDER.indexOf(right.zone) || compareMargins(left, right),
  );
}
