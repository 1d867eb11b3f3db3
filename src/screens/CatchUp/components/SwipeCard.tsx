import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { STATUS_APPEARANCE } from "../../../components/appearance";
import { Text } from "../../../components/UI/Text";
import { RADIUS, SPACE } from "../../../constants/tokens";
import { STATUSES, type Status } from "../../../domain/schema";
import { createStyleHook, usePalette } from "../../../hooks/usePalette";
import { createGlow } from "../../../utils/colors";

const SWIPE_DISTANCE = 90;
const FLICK_DISTANCE = 60;
/** In points a second. */
const FLICK_SPEED = 800;
const EXIT_DISTANCE = 600;
const EXIT_DURATION_MS = 160;
const DEGREES_PER_POINT = 0.06;

const STAMP_POSITIONS = {
  present: { alignItems: "flex-start" },
  absent: { alignItems: "flex-end" },
  cancelled: { alignItems: "center", justifyContent: "flex-end", paddingBottom: "28%" },
} as const;

interface DragOffset {
  x: SharedValue<number>;
  y: SharedValue<number>;
}

/** The status that a drag points at, and how far towards it the card has travelled: 0 if downward. */
function classifyDrag(x: number, y: number): { status: Status; distance: number } {
  "worklet";
  if (-y > Math.abs(x)) return { status: "cancelled", distance: -y };
  return { status: x > 0 ? "present" : "absent", distance: y > Math.abs(x) ? 0 : Math.abs(x) };
}

interface SwipeCardProps {
  onSwipe: (status: Status) => void;
  children: ReactNode;
}

export function SwipeCard({ onSwipe, children }: SwipeCardProps): ReactNode {
  const styles = useStyles();
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { rotate: `${x.get() * DEGREES_PER_POINT}deg` },
    ],
  }));

  const resetPosition = (): void => {
    "worklet";
    x.set(withSpring(0));
    y.set(withSpring(0));
  };

  const finishSwipe = (status: Status): void => {
    onSwipe(status);
    // An accepted answer unmounts the card. A refused one must bring it back.
    resetPosition();
  };

  const pan = Gesture.Pan()
    .onUpdate(({ translationX, translationY }) => {
      x.set(translationX);
      y.set(translationY);
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }, isSuccess) => {
      const { status, distance } = classifyDrag(translationX, translationY);
      const flick = classifyDrag(velocityX, velocityY);
      const isFlick = flick.status === status && flick.distance >= FLICK_SPEED;
      if (!isSuccess || distance < (isFlick ? FLICK_DISTANCE : SWIPE_DISTANCE)) {
        resetPosition();
        return;
      }
      const exit = { duration: EXIT_DURATION_MS };
      x.set(withTiming((translationX * EXIT_DISTANCE) / distance, exit));
      y.set(
        withTiming((translationY * EXIT_DISTANCE) / distance, exit, (isFinished) => {
          if (isFinished) scheduleOnRN(finishSwipe, status);
        }),
      );
    });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View testID="catch-up-card" style={[styles.card, dragStyle]}>
        {children}
        {STATUSES.map((status) => (
          <Stamp key={status} status={status} x={x} y={y} />
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

function Stamp({ status, x, y }: DragOffset & { status: Status }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { label, color } = STATUS_APPEARANCE[status];
  const borderColor = palette[color];
  const fadeStyle = useAnimatedStyle(() => {
    const drag = classifyDrag(x.get(), y.get());
    return { opacity: drag.status === status ? Math.min(1, drag.distance / SWIPE_DISTANCE) : 0 };
  });

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.overlay,
        STAMP_POSITIONS[status],
        { borderColor },
        createGlow(palette, borderColor),
        fadeStyle,
      ]}
    >
      <View style={[styles.stamp, { borderColor }]}>
        <Text variant="figure" color={color}>
          {label}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    flex: 1,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  overlay: {
    ...StyleSheet.absoluteFill,
    padding: SPACE.lg,
    borderRadius: RADIUS.sheet,
    borderWidth: 2,
    pointerEvents: "none",
  },
  stamp: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderStyle: "dashed",
    backgroundColor: palette.surface,
  },
}));
