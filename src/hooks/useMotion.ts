import { createContext, useContext, useEffect, useRef, useState } from "react";
import { AccessibilityInfo, Animated, Easing } from "react-native";
import { DURATION_MS } from "../constants/tokens";

export const ReducedMotionContext = createContext(false);

/** Subscribes to the system setting. Called once, to provide `ReducedMotionContext`. */
export function useReducedMotionSetting(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

export function useIsMotionReduced(): boolean {
  return useContext(ReducedMotionContext);
}

interface TransitionOptions {
  initialValue?: number;
  durationMs?: number;
  /** The native driver can animate only transforms and opacity. */
  affectsLayout?: boolean;
}

/** A value that eases to `targetValue`. Built on Animated, which keeps reanimated out of start-up. */
export function useEasedValue(
  targetValue: number,
  options: TransitionOptions = {},
): Animated.Value {
  const { durationMs = DURATION_MS.short, affectsLayout = false } = options;
  const isMotionReduced = useIsMotionReduced();
  const initialValue = isMotionReduced ? targetValue : (options.initialValue ?? targetValue);
  const [value] = useState(() => new Animated.Value(initialValue));
  const lastTargetRef = useRef(initialValue);

  useEffect(() => {
    if (lastTargetRef.current === targetValue) return;
    lastTargetRef.current = targetValue;
    Animated.timing(value, {
      toValue: targetValue,
      duration: isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: !affectsLayout,
    }).start();
    // Hiding a tab stops its animations midway, so the final value is also set by a timer.
    setTimeout(() => {
      if (lastTargetRef.current === targetValue) value.setValue(targetValue);
    }, durationMs);
  }, [value, targetValue, isMotionReduced, durationMs, affectsLayout]);

  return value;
}
