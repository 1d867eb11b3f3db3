import { computeOutlooks } from "../domain/attendance/outlook";
import { sortWorstFirst, summarizeSemester, type Summary } from "../domain/attendance/summary";
import { listUnmarked } from "../domain/attendance/unmarked";
import type { AppData } from "../domain/schema";
import type { DateTime } from "../domain/times";
import {
  formatFraction,
  formatShare,
  formatShortfall,
  formatStatusLine,
  formatUnmarkedWarning,
} from "./attendanceText";
import { formatDateRange, formatIsoDate } from "./dateText";
import { joinDetails } from "./lists";

function formatFigures(summary: Summary): string {
  return joinDetails(formatFraction(summary), formatShare(summary, summary.target));
}

function formatFinalStatus({ zone }: Summary): string {
  if (zone === "empty") return "No classes";
  return zone === "below" ? "Finished below target" : "Finished on target";
}

function joinLines(...lines: (string | false | null)[]): string {
  return lines.filter(Boolean).join("\n");
}

/** Short lines and no columns, because a chat wraps text and sets it in a proportional font. */
export function formatReport(data: AppData, now: DateTime, { isArchived = false } = {}): string {
  const { profile, semester } = data;
  const { overall, subjects } = summarizeSemester(data);
  const outlooks = computeOutlooks(data, now.date);
  const isFinal = isArchived || now.date > semester.endDate;
  const unmarkedCount = listUnmarked(data, now).length;

  const subjectParagraphs = sortWorstFirst(subjects).map((summary) =>
    joinLines(
      summary.subject.name +
        (summary.target === overall.target ? "" : ` (target ${summary.target}%)`),
      joinDetails(
        formatFigures(summary),
        isFinal ? formatFinalStatus(summary) : formatStatusLine(summary),
      ),
      !isFinal && formatShortfall(summary, outlooks.get(summary.subject.id)),
    ),
  );
  return [
    joinLines(
      `Attendance report: ${profile.name}`,
      formatIsoDate(now.date, "full"),
      `Semester ${formatDateRange(semester.startDate, semester.endDate, "shortWithYear")}`,
    ),
    joinLines(
      `Overall ${formatFigures(overall)} (target ${overall.target}%)`,
      unmarkedCount > 0 && formatUnmarkedWarning(unmarkedCount),
    ),
    ...subjectParagraphs,
    "Tracked with Leeway",
  ].join("\n\n");
}
