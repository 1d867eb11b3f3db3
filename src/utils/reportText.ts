import { sortWorstFirst, summarizeSemester, type Summary } from "../domain/attendance/summary";
import { countRemainingPeriods, listUnmarked } from "../domain/attendance/unmarked";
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

function joinLines(...lines: (string | false | null)[]): string {
  return lines.filter(Boolean).join("\n");
}

/** Short lines and no columns, because a chat wraps text and sets it in a proportional font. */
export function formatReport(data: AppData, now: DateTime): string {
  const { profile, semester } = data;
  const { overall, subjects } = summarizeSemester(data);
  const remainingCounts = countRemainingPeriods(data, now.date);
  const unmarkedCount = listUnmarked(data, now).length;

  const subjectParagraphs = sortWorstFirst(subjects).map((summary) =>
    joinLines(
      summary.subject.name +
        (summary.target === overall.target ? "" : ` (target ${summary.target}%)`),
      joinDetails(formatFigures(summary), formatStatusLine(summary)),
      formatShortfall(summary, remainingCounts.get(summary.subject.id)),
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
