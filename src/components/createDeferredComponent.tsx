import { createElement, useEffect, useState, type ComponentType, type ReactNode } from "react";

type LoadState<Props> = { component?: ComponentType<Props>; error?: unknown };

/**
 * A component whose module is loaded on first render, which keeps its code out of start-up.
 * `React.lazy` is not used because Suspense holds a fallback on screen for at least 300 ms.
 */
export function createDeferredComponent<Props extends object>(
  loadModule: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  const cache: LoadState<Props> = {};

  async function loadIntoCache(): Promise<LoadState<Props>> {
    try {
      cache.component = (await loadModule()).default;
      return { ...cache };
    } catch (error) {
      return { error };
    }
  }

  return function DeferredComponent(props: Props): ReactNode {
    const [{ component, error }, setLoadState] = useState({ ...cache });
    useEffect(() => {
      if (!component) void loadIntoCache().then(setLoadState);
    }, [component]);

    // Thrown during render, where the screen's error boundary can catch it.
    if (error) throw error;
    return component ? createElement(component, props) : null;
  };
}
