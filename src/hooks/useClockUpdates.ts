import { useEffect } from "react";
import { AppState } from "react-native";
import { MS_PER_MINUTE } from "../domain/times";
import { useServices } from "./contexts";

/** The app's one timer: refreshes the store's clock on each minute and on return to the foreground. */
export function useClockUpdates(): void {
  const { store, device } = useServices();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function updateClock(): void {
      clearTimeout(timer);
      store.getState().refreshClock();
      timer = setTimeout(
        updateClock,
        MS_PER_MINUTE - (device.clock.now().getTime() % MS_PER_MINUTE),
      );
    }

    updateClock();
    const subscription = AppState.addEventListener("change", updateClock);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [store, device]);
}
