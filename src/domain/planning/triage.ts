import {
  compareMargins,
  projectSummary,
  summarizeSemester,
  type SubjectSummary,
} from "../attendance/summary";
import { addMissed, addTallies, countSafeMisses } from "../attendance/tally";
import { listUncounted } from "../attendance/unmarked";
import { sumBy } from "../collections";
import { hasEnded, type Occurrence } from "../schedule/occurrences";
import type { AppData } from "../schema";
import type { DateTime } from "../times";

export type TriageVerdict = "protect" | "safeToSkip" | "belowTarget";

interface Candidate {
  occurrence: Occurrence;
  current: SubjectSummary;
  isOver: boolean;
}

export interface TriageEntry extends Candidate {
  verdict: TriageVerdict;
  /** The subject with only this class missed. */
  ifMissed: SubjectSummary;
  /** The subject with its protected classes still to come attended, and all its others missed. */
  endOfDay: SubjectSummary;
}

function projectDay(
  current: SubjectSummary,
  all: readonly Candidate[],
  attended: readonly Candidate[],
): SubjectSummary {
  const sumWeights = (candidates: readonly Candidate[]): number =>
    sumBy(candidates, (candidate) =>
      candidate.current === current ? candidate.occurrence.weight : 0,
    );
  return projectSummary(
    current,
    addTallies(current, { attended: sumWeights(attended), held: sumWeights(all) }),
  );
}

/** Supposes every class missed, picks the one whose subject has the lowest margin, and repeats. */
function rankCandidates(candidates: readonly Candidate[]): Candidate[] {
  const ranked: Candidate[] = [];
  while (ranked.length < candidates.length) {
    const [neediest] = candidates
      .filter((candidate) => !ranked.includes(candidate))
      .map((candidate) => ({
        candidate,
        projected: projectDay(candidate.current, candidates, ranked),
      }))
      .sort(
        (left, right) =>
          compareMargins(left.projected, right.projected) ||
          breakTie(left.candidate, right.candidate),
      );
    if (neediest) ranked.push(neediest.candidate);
  }
  return ranked;
}

function breakTie(left: Candidate, right: Candidate): number {
  return (
    countSafeMisses(left.current, left.current.target) -
      countSafeMisses(right.current, right.current.target) ||
    Number(left.isOver) - Number(right.isOver) ||
    right.occurrence.weight - left.occurrence.weight
  );
}

/** Today's unmarked classes, the most important first. The first `protectedCount` are to attend. */
export function triageClasses(data: AppData, now: DateTime, protectedCount: number): TriageEntry[] {
  const { subjects } = summarizeSemester(data);
  const candidates = listUncounted(data, now.date, now.date).flatMap((occurrence) =>
    subjects
      .filter(({ subject }) => subject.id === occurrence.subjectId)
      .map((current) => ({ occurrence, current, isOver: hasEnded(occurrence, now) })),
  );
  const ranked = rankCandidates(candidates);

  // A class that is over and unmarked may have been missed, so no skip may rely on it.
  const attended = ranked.slice(0, protectedCount).filter(({ isOver }) => !isOver);

  return ranked.map(({ occurrence, current, isOver }, index) => {
    const endOfDay = projectDay(current, ranked, attended);
    const skipVerdict = endOfDay.zone === "below" ? "belowTarget" : "safeToSkip";
    const ifMissed = projectSummary(current, addMissed(current, occurrence.weight));
    return {
      occurrence,
      current,
      isOver,
      ifMissed,
      endOfDay,
      verdict: index < protectedCount ? "protect" : skipVerdict,
    };
  });
}
