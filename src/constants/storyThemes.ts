import type { Persona } from "./personaBounds";

export interface StoryTheme {
  gradient: readonly [string, string];
  accent: string;
}

export const STORY_COLORS = {
  text: "#FFFFFF",
  mint: "#7DFFCB",
  gold: "#FFE48A",
  lime: "#D8FF7A",
  rose: "#FFB3BE",
  inactive: "rgba(255, 255, 255, 0.28)",
  panel: "rgba(6, 8, 24, 0.34)",
} as const;

export const PERSONA_THEMES: Record<Persona, StoryTheme> = {
  ghost: { gradient: ["#1B1B4B", "#4B3FA8"], accent: "#DCD5FF" },
  rebel: { gradient: ["#5C0B3C", "#C2263F"], accent: STORY_COLORS.gold },
  strategist: { gradient: ["#101C5E", "#0B6F9C"], accent: "#FFD3A3" },
  scholar: { gradient: ["#06343A", "#08764B"], accent: STORY_COLORS.lime },
  legend: { gradient: ["#3D1380", "#B3226E"], accent: STORY_COLORS.gold },
};

export const PAGE_THEMES = {
  opening: { gradient: ["#1A1060", "#6D28D9"], accent: STORY_COLORS.mint },
  total: { gradient: ["#06285E", "#0B6F9C"], accent: STORY_COLORS.mint },
  mostMissed: PERSONA_THEMES.rebel,
  bestDay: PERSONA_THEMES.scholar,
  hours: { gradient: ["#5A1A08", "#B0460A"], accent: STORY_COLORS.gold },
} satisfies Record<string, StoryTheme>;
