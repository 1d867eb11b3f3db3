import type { InitialState } from "@react-navigation/native";
import { useEffect } from "react";
import { AppState } from "react-native";
import { isModalOpen } from "../components/Modals/ModalHost";
import { listNewUnmarked } from "../domain/attendance/catchUp";
import { useServices } from "../hooks/contexts";
import { useAppNavigation } from "../hooks/useAppNavigation";
import type { StoreState } from "../state/store";

const CATCH_UP_ROUTE = { name: "CatchUp", params: { scope: "new" } } as const;

function isCatchUpDue({ data, now }: StoreState): boolean {
  return listNewUnmarked(data, now).length > 0;
}

/** Puts catch-up over the tabs from the first frame of a launch, when it is due. */
export function getLaunchNavigationState(state: StoreState): InitialState | undefined {
  return isCatchUpDue(state) ? { routes: [{ name: "Tabs" }, CATCH_UP_ROUTE] } : undefined;
}

/** Opens catch-up on return to the tabs from the background, when it is due. */
export function useCatchUpOnResume(): void {
  const navigation = useAppNavigation();
  const { store } = useServices();

  useEffect(() => {
    let previousState = AppState.currentState;
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS passes through "inactive" for a permission prompt, which is not the background.
      const isResumed = state === "active" && previousState !== "inactive";
      previousState = state;
      if (!isResumed || !navigation.isFocused() || isModalOpen()) return;

      store.getState().refreshClock();
      if (isCatchUpDue(store.getState())) {
        navigation.navigate(CATCH_UP_ROUTE.name, CATCH_UP_ROUTE.params);
      }
    });
    return () => subscription.remove();
  }, [navigation, store]);
}
