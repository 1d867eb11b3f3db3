import type { IoniconsIconName } from "@react-native-vector-icons/ionicons";
import type { Persona } from "./personaBounds";

export interface StoryTheme {
  gradient: readonly [string, string];
  accent: string;
  /** Repeated faintly across the background. */
  patternIcon: IoniconsIconName;
}

export const STORY_COLORS = {
  text: "#FFFFFF",
  mint: "#7DFFCB",
  gold: "#FFE48A",
  lime: "#D8FF7A",
  rose: "#FFC2CB",
  ink: "#171433",
  inactive: "rgba(255, 255, 255, 0.28)",
  panel: "rgba(6, 8, 24, 0.34)",
} as const;

const { mint, gold, lime } = STORY_COLORS;

export const PERSONA_THEMES: Record<Persona, StoryTheme> = {
  ghost: { gradient: ["#1B1B4B", "#4B3FA8"], accent: mint, patternIcon: "moon" },
  rebel: { gradient: ["#5C0B3C", "#C2263F"], accent: gold, patternIcon: "flash" },
  strategist: {
    gradient: ["#101C5E", "#0B6F9C"],
    accent: "#FFC98A",
    patternIcon: "extension-puzzle",
  },
  scholar: { gradient: ["#06343A", "#08764B"], accent: lime, patternIcon: "book" },
  legend: { gradient: ["#3D1380", "#B3226E"], accent: gold, patternIcon: "trophy" },
};

export const PAGE_THEMES = {
  opening: { gradient: ["#1A1060", "#6D28D9"], accent: mint, patternIcon: "sparkles" },
  total: { gradient: ["#06285E", "#0B6F9C"], accent: mint, patternIcon: "pulse" },
  mostMissed: { ...PERSONA_THEMES.rebel, patternIcon: "heart-dislike" },
  bestDay: { ...PERSONA_THEMES.scholar, patternIcon: "sunny" },
  hours: { gradient: ["#5A1A08", "#B0460A"], accent: gold, patternIcon: "time" },
} satisfies Record<string, StoryTheme>;
