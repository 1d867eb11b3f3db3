import type { GestureResponderEvent, NativeTouchEvent } from "react-native";

// The first tap often replaces what is under the finger: Save gives way to Undo, and one catch-up
// card to the next. The guard is therefore shared by all controls.

const MAX_INTERVAL_MS = 280;
const MAX_DISTANCE = 24;

let lastTouch = { time: -Infinity, x: 0, y: 0 };
let lastEvent: NativeTouchEvent | undefined;
let isSecondTap = false;

export function recordTouchStart({ nativeEvent }: GestureResponderEvent): void {
  const [touch] = Array.from(nativeEvent.touches);
  // A touch bubbles, and must not be counted again by an enclosing control.
  if (!touch || nativeEvent === lastEvent) return;
  lastEvent = nativeEvent;

  const { pageX: x, pageY: y } = touch;
  const time = performance.now();
  isSecondTap =
    time - lastTouch.time < MAX_INTERVAL_MS &&
    Math.hypot(x - lastTouch.x, y - lastTouch.y) < MAX_DISTANCE;
  lastTouch = { time, x, y };
}

/** True once for the press that the second tap of a double tap causes. */
export function consumeSecondTap(): boolean {
  const wasSecondTap = isSecondTap;
  isSecondTap = false;
  return wasSecondTap;
}
