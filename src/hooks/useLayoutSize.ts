import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

interface LayoutSize {
  width: number;
  height: number;
}

/** Returns a view's size, null before its first layout, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [LayoutSize | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<LayoutSize | null>(null);

  function updateSize(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A screen that is covered by another can report a size of 0.
    if (width > 0) setSize({ width, height });
  }

  return [size, updateSize];
}
