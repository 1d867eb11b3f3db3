import { useEffect, useEffectEvent, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Row } from "../../../components/UI/Layout";
import { STORY_COLORS } from "../../../constants/storyThemes";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { PAGE_COUNT } from "../pages";

const PAGE_DURATION_MS = 8_000;

interface TimerProps {
  isPaused: boolean;
  onTimeout: () => void;
}

interface ProgressSegmentsProps {
  pageIndex: number;
  /** Null when the current page does not advance by itself. */
  timer: TimerProps | null;
}

export function ProgressSegments({ pageIndex, timer }: ProgressSegmentsProps): ReactNode {
  const label = `Page ${pageIndex + 1} of ${PAGE_COUNT}`;
  useAnnouncement(label);
  const filledCount = timer ? pageIndex : pageIndex + 1;
  return (
    <Row accessible role="img" aria-label={label} gap="xs">
      {Array.from({ length: PAGE_COUNT }, (_, index) => (
        <View key={index} style={styles.track}>
          {index < filledCount && <View style={styles.fill} />}
          {index === pageIndex && timer && <TimedFill {...timer} />}
        </View>
      ))}
    </Row>
  );
}

/** The animation is the page's only timer, and it is unmounted with its page. */
function TimedFill({ isPaused, onTimeout }: TimerProps): ReactNode {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const reportTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (isPaused) return undefined;
    const finishPage = (): void => reportTimeout();
    // By default, reduced motion would finish the animation at once and skip the page.
    const config = {
      duration: PAGE_DURATION_MS * (1 - progress.get()),
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(
      withTiming(1, config, (isFinished) => {
        if (isFinished) scheduleOnRN(finishPage);
      }),
    );
    return () => cancelAnimation(progress);
  }, [isPaused, progress]);

  return <Animated.View style={[styles.fill, animatedStyle]} />;
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: 3,
    overflow: "hidden",
    borderRadius: 2,
    backgroundColor: STORY_COLORS.inactive,
  },
  fill: { flex: 1, transformOrigin: "left", backgroundColor: STORY_COLORS.text },
});
