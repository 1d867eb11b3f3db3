import { useDeferredValue } from "react";

/** True in a component's first render, and false in the low-priority render that follows it. */
export function useIsFirstRender(): boolean {
  return useDeferredValue(false, true);
}

/** The first `initialCount` items at once, and the rest in a low-priority render. */
export function useProgressiveItems<Item>(
  items: readonly Item[],
  initialCount: number,
): readonly Item[] {
  return useIsFirstRender() ? items.slice(0, initialCount) : items;
}
