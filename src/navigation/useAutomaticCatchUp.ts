import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { listNewUnmarked } from "../domain/attendance/catchUp";
import { useServices } from "../hooks/contexts";
import type { ScreenProps } from "../types/routes";

/** Opens catch-up over the tabs at launch, and on return from the background. */
export function useAutomaticCatchUp({ navigation, route }: ScreenProps<"Tabs">): void {
  const { store } = useServices();

  const openIfPending = useEffectEvent(() => {
    store.getState().refreshClock();
    const { data, now } = store.getState();
    if (navigation.isFocused() && listNewUnmarked(data, now).length > 0) {
      navigation.navigate("CatchUp", { scope: "new" });
    }
  });

  // Setup mounts the tabs with a destination, and that is not a launch.
  const isLaunch = useEffectEvent(() => route.params === undefined);

  useEffect(() => {
    if (isLaunch()) openIfPending();

    let previousState = AppState.currentState;
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS passes through "inactive" for a permission prompt, which is not the background.
      if (state === "active" && previousState !== "inactive") openIfPending();
      previousState = state;
    });
    return () => subscription.remove();
  }, []);
}
