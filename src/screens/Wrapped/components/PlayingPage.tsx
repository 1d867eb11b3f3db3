import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import type { StoryTheme } from "../../../constants/storyThemes";
import { DURATION_MS } from "../../../constants/tokens";
import type { WrappedStatistics } from "../../../domain/wrapped/statistics";
import { useLayoutSize } from "../../../hooks/useLayoutSize";
import { useIsMotionReduced } from "../../../hooks/useMotion";
import { NOTHING_HIDDEN } from "../../../utils/wrapped/privacy";
import { Backdrop } from "../canvas/Backdrop";
import { CanvasContext } from "../canvas/context";
import { PAGE_MIN_HEIGHT, PAGE_WIDTH } from "../canvas/dimensions";
import { useEntranceProgress } from "../canvas/Entrance";
import { getPageTheme } from "../pages";
import { StoryPage } from "./StoryPage";

const SLIDE_DISTANCE = 48;

interface PlayingPageProps {
  statistics: WrappedStatistics;
  pageIndex: number;
  /** 1 slides the page in from the right, -1 from the left. */
  direction: number;
}

/** A page on the screen, scaled to the space that it has. */
export function PlayingPage({ statistics, pageIndex, direction }: PlayingPageProps): ReactNode {
  const [size, onLayout] = useLayoutSize();
  const isAnimated = !useIsMotionReduced();
  const { accent } = getPageTheme(pageIndex, statistics.persona);
  const scale = size && Math.min(size.width / PAGE_WIDTH, size.height / PAGE_MIN_HEIGHT);
  const progress = useEntranceProgress(0, DURATION_MS.medium);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - progress.get()) * direction * SLIDE_DISTANCE }],
  }));

  return (
    <Animated.View onLayout={onLayout} style={[StyleSheet.absoluteFill, slideStyle]}>
      {scale !== null && (
        <CanvasContext value={{ scale, accent, isAnimated, isImage: false }}>
          <StoryPage pageIndex={pageIndex} statistics={statistics} privacy={NOTHING_HIDDEN} />
        </CanvasContext>
      )}
    </Animated.View>
  );
}

/** Fades from the previous page's gradient to this page's. */
export function PlayingBackdrop({
  theme,
  previousTheme,
}: {
  theme: StoryTheme;
  previousTheme: StoryTheme;
}): ReactNode {
  const progress = useEntranceProgress(0, DURATION_MS.medium);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <>
      <Backdrop theme={previousTheme} />
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <Backdrop theme={theme} />
      </Animated.View>
    </>
  );
}
