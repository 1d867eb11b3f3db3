import { createContext, useContext } from "react";
import { STORY_COLORS } from "../../../constants/storyThemes";
import type { WrappedStatistics } from "../../../domain/wrapped/statistics";
import type { Privacy } from "../../../utils/wrapped/privacy";

/** Pages and cards are drawn in design units, so one drawing serves the screen and the image. */
export interface Canvas {
  /** Points per design unit. */
  scale: number;
  accent: string;
  isAnimated: boolean;
  /** An image, or its preview, ignores the phone's text size and has no minimum font size. */
  isImage: boolean;
}

export const CanvasContext = createContext<Canvas>({
  scale: 1,
  accent: STORY_COLORS.gold,
  isAnimated: false,
  isImage: true,
});

export function useCanvas(): Canvas {
  return useContext(CanvasContext);
}

export interface StoryContent {
  statistics: WrappedStatistics;
  privacy: Privacy;
}

/** `width` and `height` are in points. */
export interface ChartProps extends StoryContent {
  width: number;
  height: number;
}
