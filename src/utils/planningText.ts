import { addAttended, isOnTarget } from "../domain/attendance/tally";
import type { ExclusionReason, Prediction, SubjectPrediction } from "../domain/planning/predictor";
import { formatList } from "./lists";
import { formatClassCount, formatCount } from "./plurals";

const EXCLUSION_TEXTS: Record<ExclusionReason, string> = {
  holiday: "on a holiday",
  marked: "already marked",
  inBaseline: "already in the portal's numbers",
  beforeSlot: "not yet on your timetable",
  beforeSemester: "before the semester starts",
  afterSemester: "after the semester ends",
};

export function formatExclusions({ exclusionCounts }: Prediction): string | null {
  const parts = [...exclusionCounts].map(
    ([reason, count]) => `${formatClassCount(count)} ${EXCLUSION_TEXTS[reason]}`,
  );
  return parts.length === 0 ? null : `Left out: ${formatList(parts)}.`;
}

export function formatVerdict({ subjects, missedClassCount }: Prediction): string {
  const belowCount = subjects.filter((subject) => subject.zone === "below").length;
  if (missedClassCount === 0) return "Nothing to miss";
  return belowCount === 0
    ? "You can afford it"
    : `${formatCount(belowCount, "subject ends", "subjects end")} below the line`;
}

/** Null when enough classes follow the range to recover in. */
export function formatRecoveryLimit(prediction: SubjectPrediction): string | null {
  const { periodsAfterRange, target } = prediction;
  if (isOnTarget(addAttended(prediction, periodsAfterRange), target)) return null;
  return periodsAfterRange === 0
    ? "none left afterwards"
    : `only ${periodsAfterRange} left afterwards`;
}
