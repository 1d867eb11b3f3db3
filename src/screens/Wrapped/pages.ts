import type { ComponentType } from "react";
import type { Persona } from "../../constants/personaBounds";
import { PAGE_THEMES, PERSONA_THEMES, type StoryTheme } from "../../constants/storyThemes";
import type { WrappedStatistics } from "../../domain/wrapped/statistics";
import {
  getBestDayText,
  getHoursText,
  getMostMissedText,
  getOpeningText,
  getTotalText,
  type PageText,
} from "../../utils/wrapped/pageText";
import type { Privacy } from "../../utils/wrapped/privacy";
import type { ChartProps } from "./canvas/context";
import { DayGrid } from "./charts/DayGrid";
import { DurationPictogram } from "./charts/DurationPictogram";
import { SubjectBars } from "./charts/SubjectBars";
import { TrendChart } from "./charts/TrendChart";
import { WeekdayBars } from "./charts/WeekdayBars";

export interface ChartPageDefinition {
  theme: StoryTheme;
  getText: (statistics: WrappedStatistics, privacy: Privacy) => PageText;
  chart: ComponentType<ChartProps>;
  countsUp?: boolean;
}

/** The persona's page follows these, and then the card. */
export const CHART_PAGES: ChartPageDefinition[] = [
  { theme: PAGE_THEMES.opening, getText: getOpeningText, chart: DayGrid, countsUp: true },
  { theme: PAGE_THEMES.total, getText: getTotalText, chart: TrendChart, countsUp: true },
  { theme: PAGE_THEMES.mostMissed, getText: getMostMissedText, chart: SubjectBars },
  { theme: PAGE_THEMES.bestDay, getText: getBestDayText, chart: WeekdayBars },
  { theme: PAGE_THEMES.hours, getText: getHoursText, chart: DurationPictogram, countsUp: true },
];

export const CARD_PAGE_INDEX = CHART_PAGES.length + 1;
export const PAGE_COUNT = CARD_PAGE_INDEX + 1;

export function getPageTheme(pageIndex: number, persona: Persona): StoryTheme {
  return CHART_PAGES[pageIndex]?.theme ?? PERSONA_THEMES[persona];
}
