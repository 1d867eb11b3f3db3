import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useLayoutSize } from "../../../hooks/useLayoutSize";

const SWIPE_DISTANCE = 48;
const MAX_TAP_DURATION_MS = 300;
const DRAG_RESISTANCE = 0.35;

interface GestureAreaProps {
  onTurn: (step: 1 | -1) => void;
  onHoldChange: (isHeld: boolean) => void;
  children: ReactNode;
}

/** A swipe, or a tap on either half, turns the page. A resting finger holds it. */
export function GestureArea({ onTurn, onHoldChange, children }: GestureAreaProps): ReactNode {
  const [size, onLayout] = useLayoutSize();
  const offsetX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-12, 12])
    .onBegin(() => onHoldChange(true))
    .onUpdate(({ translationX }) => offsetX.set(translationX * DRAG_RESISTANCE))
    .onEnd(({ translationX }, isSuccess) => {
      if (isSuccess && Math.abs(translationX) >= SWIPE_DISTANCE) onTurn(translationX < 0 ? 1 : -1);
    })
    .onFinalize(() => {
      offsetX.set(withTiming(0));
      onHoldChange(false);
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(12)
    .onEnd(({ x }, isSuccess) => {
      if (isSuccess && size) onTurn(x < size.width / 2 ? -1 : 1);
    });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View testID="story" collapsable={false} onLayout={onLayout} style={styles.fill}>
        <Animated.View style={[styles.fill, dragStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
