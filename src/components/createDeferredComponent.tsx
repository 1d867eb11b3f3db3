import {
  createElement,
  useEffect,
  useState,
  type ComponentType,
  type FunctionComponent,
  type ReactNode,
} from "react";

interface LoadState<Props> {
  component?: ComponentType<Props>;
  error?: unknown;
}

export type DeferredComponent<Props> = FunctionComponent<Props> & {
  preload: () => Promise<unknown>;
};

/**
 * A component that is loaded on first render, which keeps its code out of start-up.
 * `React.lazy` is not used because Suspense holds a fallback on screen for at least 300 ms.
 */
export function createDeferredComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
): DeferredComponent<Props> {
  const cache: LoadState<Props> = {};

  async function preload(): Promise<LoadState<Props>> {
    try {
      cache.component = await loadComponent();
      return { ...cache };
    } catch (error) {
      return { error };
    }
  }

  function Deferred(props: Props): ReactNode {
    const [{ component, error }, setLoadState] = useState({ ...cache });
    useEffect(() => {
      if (!component) void preload().then(setLoadState);
    }, [component]);

    // Thrown during render, where the screen's error boundary can catch it.
    if (error) throw error;
    return component ? createElement(component, props) : null;
  }

  return Object.assign(Deferred, { preload });
}
