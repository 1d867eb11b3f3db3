import { useEffect, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { useCanvas } from "./context";

const ENTRANCE_DURATION_MS = 550;
const RISE_DISTANCE = 18;
const TRANSFORM_ORIGINS = {
  rise: "center",
  zoom: "center",
  growRight: "left",
  growUp: "bottom",
  fadeOut: "center",
};

interface EntranceProps extends ViewProps {
  effect?: keyof typeof TRANSFORM_ORIGINS;
  delayMs?: number;
}

/** Runs once from 0 to 1, starting `delayMs` after mount. */
export function useEntranceProgress(
  delayMs: number,
  duration = ENTRANCE_DURATION_MS,
): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration, easing: Easing.out(Easing.cubic) })));
  }, [progress, delayMs, duration]);
  return progress;
}

/** On a canvas that is not animated, shows the effect's final state. */
export function Entrance({ effect = "rise", delayMs = 0, ...props }: EntranceProps): ReactNode {
  if (useCanvas().isAnimated) {
    return <AnimatedEntrance effect={effect} delayMs={delayMs} {...props} />;
  }
  return effect === "fadeOut" ? null : <View {...props} />;
}

function AnimatedEntrance({
  effect = "rise",
  delayMs = 0,
  style,
  ...props
}: EntranceProps): ReactNode {
  const progress = useEntranceProgress(delayMs);
  const animatedStyle = useAnimatedStyle(() => {
    const value = progress.get();
    switch (effect) {
      case "rise":
        return { opacity: value, transform: [{ translateY: (1 - value) * RISE_DISTANCE }] };
      case "zoom":
        return {
          opacity: value,
          transform: [{ scale: 0.3 + 0.7 * value }, { rotate: `${(value - 1) * 20}deg` }],
        };
      case "growRight":
        return { transform: [{ scaleX: value }] };
      case "growUp":
        return { transform: [{ scaleY: value }] };
      case "fadeOut":
        return { opacity: 1 - value };
    }
  });
  return (
    <Animated.View
      style={[style, { transformOrigin: TRANSFORM_ORIGINS[effect] }, animatedStyle]}
      {...props}
    />
  );
}
