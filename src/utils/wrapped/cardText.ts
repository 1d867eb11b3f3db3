import type { Highlight } from "../../domain/wrapped/highlights";
import type { WrappedStatistics } from "../../domain/wrapped/statistics";
import { formatShare } from "../attendanceText";
import { formatIsoDate, formatMonthRange, formatWeekday } from "../dateText";
import { formatClassCount, formatCount } from "../plurals";
import { formatHours } from "./durationText";
import { PERSONA_TEXTS } from "./personaText";
import type { Privacy } from "./privacy";

export interface CardTile {
  label: string;
  value: string;
}

export interface CardText {
  name: string | undefined;
  months: string;
  title: string;
  tagline: string;
  percentage: string | undefined;
  percentageLabel: string;
  /** Only those for which there is data. */
  tiles: CardTile[];
  highlight: string | undefined;
  footnote: string | undefined;
}

/** Null when the sentence would reveal something that `privacy` hides. */
function describeHighlight(highlight: Highlight, target: number, privacy: Privacy): string | null {
  const { hidesPercentage, hidesSubjects } = privacy;
  switch (highlight.kind) {
    case "perfectSemester":
      return hidesPercentage ? null : "Flawless: not one class missed";
    case "narrowMargin":
      if (hidesPercentage) return null;
      return `Close call: ${hidesSubjects ? "a subject" : highlight.subject.name} cleared by one class`;
    case "comeback":
      if (hidesPercentage) return null;
      return `Comeback: up from ${formatShare(highlight.lowPoint, target)} in week ${highlight.lowPoint.weekNumber}`;
    case "perfectSubject":
      return `Never missed: ${hidesSubjects ? "one subject" : highlight.subject.name}`;
    case "perfectWeeks":
      return `${highlight.count} perfect weeks`;
    case "earlyClasses":
      return "Early bird: mornings beat afternoons";
    case "lateClasses":
      return "Late riser: afternoons beat mornings";
    case "streak":
      return `On a roll: ${highlight.count} in a row`;
    case "extraClasses":
      return `Extra mile: ${formatCount(highlight.count, "extra class", "extra classes")}`;
    case "cancellations":
      return `${highlight.count} classes cancelled, all guilt-free`;
  }
}

function listTiles(statistics: WrappedStatistics, privacy: Privacy): CardTile[] {
  const { mostMissed, bestDay, absentMinutes, presentMinutes, longestStreak } = statistics;
  const tiles: CardTile[] = [];
  if (mostMissed) {
    tiles.push({
      label: "Most missed",
      value: privacy.hidesSubjects ? "Top secret" : mostMissed.subject.name,
    });
  }
  if (bestDay) tiles.push({ label: "Best day", value: formatWeekday(bestDay.weekday) });
  if (absentMinutes > 0) tiles.push({ label: "Hours saved", value: formatHours(absentMinutes) });
  else if (presentMinutes > 0) {
    tiles.push({ label: "Hours in class", value: formatHours(presentMinutes) });
  }
  if (longestStreak > 0) {
    tiles.push({ label: "Longest streak", value: formatClassCount(longestStreak) });
  }
  return tiles;
}

export function getCardText(statistics: WrappedStatistics, privacy: Privacy): CardText {
  const { profile, semester, overall, persona, highlights, isFinal, sinceDate } = statistics;
  return {
    name: privacy.hidesIdentity ? undefined : profile.name,
    months: formatMonthRange(semester.startDate, semester.endDate),
    title: `The ${PERSONA_TEXTS[persona].name}`,
    tagline: PERSONA_TEXTS[persona].tagline,
    percentage: privacy.hidesPercentage ? undefined : formatShare(overall, overall.target),
    percentageLabel: isFinal ? "attended" : "attended so far",
    tiles: listTiles(statistics, privacy),
    highlight: highlights
      .map((highlight) => describeHighlight(highlight, overall.target, privacy))
      .find((text) => text !== null),
    footnote: sinceDate && `Day, hours and streak since ${formatIsoDate(sinceDate, "dayMonth")}`,
  };
}
