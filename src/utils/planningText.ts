import type { ExclusionReason, Prediction } from "../domain/planning/predictor";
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
    ? "No subject ends below the line"
    : `${formatCount(belowCount, "subject ends", "subjects end")} below the line`;
}
