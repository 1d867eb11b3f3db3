import { useEffect } from "react";
import { listUnmarked } from "../domain/attendance/unmarked";
import { useServices } from "../hooks/contexts";
import * as deferred from "../screens/deferred";

const PRELOAD_DELAY_MS = 300;

/** Shortly after the first frame, evaluates the deferred screens one at a time between other tasks. */
export function usePreloadedScreens(): void {
  const { store } = useServices();

  useEffect(() => {
    // Wrapped opens once a semester, and catch-up only while a class is unmarked.
    const { data, now } = store.getState();
    const skipped: unknown[] =
      listUnmarked(data, now).length > 0
        ? [deferred.Wrapped]
        : [deferred.Wrapped, deferred.CatchUp];
    const queue = Object.values(deferred).filter((component) => !skipped.includes(component));
    let timer = setTimeout(preloadNext, PRELOAD_DELAY_MS);

    async function preloadNext(): Promise<void> {
      await queue.shift()?.preload();
      if (queue.length > 0) timer = setTimeout(preloadNext, 0);
    }

    return () => {
      queue.length = 0;
      clearTimeout(timer);
    };
  }, [store]);
}
