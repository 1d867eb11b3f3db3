import { compareShares, countMissed, isOnTarget } from "../../domain/attendance/tally";
import { countWeeks } from "../../domain/dates";
import { getNextPersona } from "../../domain/wrapped/persona";
import type { WeekdayTally, WrappedStatistics } from "../../domain/wrapped/statistics";
import { formatShare } from "../attendanceText";
import { formatDateRange, formatIsoDate, formatWeekday } from "../dateText";
import { joinSentences } from "../lists";
import { formatClassCount, formatCount, formatWeightedCount, getWeightedUnit } from "../plurals";
import { getGivenName } from "../todayText";
import { findDurationEquivalent, formatHours } from "./durationText";
import { PERSONA_TEXTS } from "./personaText";
import type { Privacy } from "./privacy";

/** `lead`, `figure` and `tail` read as one sentence, with `figure` set large. */
export interface PageText {
  label: string;
  lead?: string;
  figure: string;
  tail?: string;
  detail?: string;
  caption: string;
}

function appendSoFar(label: string, { isFinal }: WrappedStatistics): string {
  return isFinal ? label : `${label} so far`;
}

function describeSinceDate({ sinceDate }: WrappedStatistics): string | undefined {
  return sinceDate && `since ${formatIsoDate(sinceDate, "dayMonth")}`;
}

export function getOpeningText(statistics: WrappedStatistics, privacy: Privacy): PageText {
  const { profile, semester, overall, isFinal, weekdays, sinceDate } = statistics;
  const verb = isFinal ? "was a semester." : "went by fast.";
  const unit = getWeightedUnit(overall.held, overall.isWeighted);
  const weeks = formatCount(countWeeks(semester.startDate, semester.endDate), "week");
  return {
    label: formatDateRange(semester.startDate, semester.endDate, "dayMonth"),
    lead: privacy.hidesIdentity ? `That ${verb}` : `${getGivenName(profile.name)}, that ${verb}`,
    figure: String(overall.held),
    detail: isFinal ? `${unit} across ${weeks}.` : `${unit} so far.`,
    caption:
      weekdays.length === 0
        ? "All from your portal numbers. Here is how they went."
        : joinSentences(
            "One tile a day. The brighter it is, the more you showed up.",
            sinceDate && "Portal numbers cover the rest.",
          ),
  };
}

function describeTrend({ trend, overall, isFinal, subjectRanking }: WrappedStatistics): string {
  const { target, zone } = overall;
  const weeksBelow = trend.filter((point) => !isOnTarget(point, target)).length;
  if (zone === "below") {
    const encouragement = isFinal
      ? "Next semester starts with a clean page."
      : "Every class left still counts.";
    return `That is under your ${target}% line. ${encouragement}`;
  }
  if (weeksBelow > 0) {
    return `${formatCount(weeksBelow, "week")} under the line, and you climbed back out.`;
  }
  // An update from the portal shifts the earlier weeks, so the student may have seen lower figures.
  const isTrendAdjusted = subjectRanking.some(({ subject }) => subject.baseAsOf !== null);
  return trend.length > 1 && !isTrendAdjusted
    ? "Not one of these weeks ended under the line."
    : `That clears your ${target}% line.`;
}

function describeSubjectsBelow({ subjectRanking, overall }: WrappedStatistics): string | null {
  const { length } = subjectRanking.filter((summary) => summary.zone === "below");
  if (length === 0 || overall.zone === "below") return null;
  return `Just so you know, ${formatCount(length, "subject is under its", "subjects are under their")} own line.`;
}

export function getTotalText(statistics: WrappedStatistics, privacy: Privacy): PageText {
  const { overall } = statistics;
  const label = appendSoFar("The bottom line", statistics);
  if (privacy.hidesPercentage) {
    return {
      label,
      lead: "The number stays",
      figure: "Secret",
      caption: "Some things are between you and the register.",
    };
  }
  return {
    label,
    lead: "You showed up",
    figure: formatShare(overall, overall.target),
    detail: `of the time: ${overall.attended} of ${formatWeightedCount(overall.held, overall.isWeighted)}.`,
    caption: describeTrend(statistics),
  };
}

function describeBestSubject(
  { subjectRanking, bestAttended }: WrappedStatistics,
  privacy: Privacy,
): string {
  if (subjectRanking.length === 1) {
    return "It was your only subject with classes, so it had no competition.";
  }
  if (
    !bestAttended ||
    subjectRanking.every((summary) => compareShares(summary, bestAttended) === 0)
  ) {
    return "No favourites. Every subject got the same share of you.";
  }
  if (privacy.hidesSubjects) return "Your best attended? That stays a secret too.";
  const share = privacy.hidesPercentage
    ? ""
    : `, at ${formatShare(bestAttended, bestAttended.target)}`;
  return `Your best attended? ${bestAttended.subject.name}${share}.`;
}

export function getMostMissedText(statistics: WrappedStatistics, privacy: Privacy): PageText {
  const { mostMissed } = statistics;
  const label = appendSoFar("Most missed", statistics);
  if (!mostMissed) {
    return {
      label,
      lead: "You missed",
      figure: "Nothing",
      caption: "No absence to rank, so here is what you attended.",
    };
  }
  return {
    label,
    figure: privacy.hidesSubjects ? "One subject" : mostMissed.subject.name,
    tail: "missed you too.",
    detail: privacy.hidesPercentage
      ? undefined
      : `${countMissed(mostMissed)} of ${formatWeightedCount(mostMissed.held, mostMissed.isWeighted)} went on without you.`,
    caption: describeBestSubject(statistics, privacy),
  };
}

function describeBestDay(
  bestDay: WeekdayTally,
  weekdays: readonly WeekdayTally[],
): Pick<PageText, "lead" | "figure" | "tail"> {
  const figure = formatWeekday(bestDay.weekday);
  const tiedCount = weekdays.filter((tally) => compareShares(tally, bestDay) === 0).length - 1;
  if (weekdays.length === 1) return { lead: "Your only day on record:", figure };
  if (tiedCount === 0) return { lead: "You are a", figure, tail: "person." };
  return { figure, tail: `ties with ${tiedCount} more.` };
}

export function getBestDayText(statistics: WrappedStatistics): PageText {
  const { bestDay, weekdays, longestStreak } = statistics;
  const label = appendSoFar("Best day", statistics);
  if (!bestDay) {
    return {
      label,
      lead: "Your best day is",
      figure: "A mystery",
      caption: "No class is marked present, so no day can claim it.",
    };
  }

  return {
    label,
    ...describeBestDay(bestDay, weekdays),
    detail: describeSinceDate(statistics),
    caption: `${joinSentences("Longest streak", describeSinceDate(statistics))}: ${formatClassCount(longestStreak)}${longestStreak > 1 ? " in a row" : ""}.`,
  };
}

/** The hours saved or, with no absence, the hours in class. */
export function getFeaturedMinutes({ absentMinutes, presentMinutes }: WrappedStatistics): number {
  return absentMinutes > 0 ? absentMinutes : presentMinutes;
}

export function getHoursText(statistics: WrappedStatistics, privacy: Privacy): PageText {
  const { absenceCount } = statistics;
  const minuteCount = getFeaturedMinutes(statistics);
  const equivalent = findDurationEquivalent(minuteCount);
  if (!equivalent) {
    return {
      label: "Hours saved",
      lead: "Your hours went",
      figure: "Untimed",
      caption: "Portal numbers carry no times, so there are no hours to add up.",
    };
  }

  const comparison = `That is enough for ${formatCount(equivalent.count, equivalent.name)}`;
  const figures = { figure: formatHours(minuteCount), detail: describeSinceDate(statistics) };
  if (absenceCount === 0) {
    return {
      label: appendSoFar("Hours in class", statistics),
      lead: "You put in",
      ...figures,
      caption: `${comparison}, and you chose class.`,
    };
  }
  const source = privacy.hidesPercentage
    ? ""
    : `, from the ${formatCount(absenceCount, "absence")} you marked`;
  return {
    label: appendSoFar("Hours saved", statistics),
    lead: "You took back",
    ...figures,
    caption: `${comparison}${source}.`,
  };
}

function describeNextPersona({ overall }: WrappedStatistics): string {
  const next = getNextPersona(overall);
  if (!next) return "There is nothing above this.";
  const unit = getWeightedUnit(next.periodCount, overall.isWeighted);
  return `${next.periodCount} more ${unit} would have made you a ${PERSONA_TEXTS[next.persona].name}.`;
}

export function getPersonaText(statistics: WrappedStatistics, privacy: Privacy): PageText {
  const { name, tagline } = PERSONA_TEXTS[statistics.persona];
  return {
    label: statistics.isFinal ? "This semester you were" : "So far this semester, you are",
    figure: `The ${name}`,
    detail: tagline,
    caption: privacy.hidesPercentage
      ? ""
      : joinSentences(describeNextPersona(statistics), describeSubjectsBelow(statistics)),
  };
}
