import { useCallback, useMemo, useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";
import { findSubjectSummary, type SubjectSummary } from "../domain/attendance/summary";
import type { IsoDate } from "../domain/dates";
import type { AppData } from "../domain/schema";
import type { DateTime } from "../domain/times";
import { createActionContext, type ActionContext } from "../state/actions/context";
import type { StoreState } from "../state/store";
import { useServices } from "./contexts";

export function useStoreValue<Value>(selector: (state: StoreState) => Value): Value {
  const { store } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      // A hidden tab is unsubscribed, and React does not always re-read the store when it returns.
      listener();
      return store.subscribe(listener);
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

/** For a selector that builds an object or array: updates only when one of its fields changes. */
export function useStoreFields<Value>(selector: (state: StoreState) => Value): Value {
  return useStoreValue(useShallow(selector));
}

export function useAppData(): AppData {
  return useStoreValue((state) => state.data);
}

/** Updates every minute. Prefer `useToday` where the time of day does not matter. */
export function useNow(): DateTime {
  return useStoreValue((state) => state.now);
}

export function useToday(): IsoDate {
  return useStoreValue((state) => state.now.date);
}

/** Updates only when this subject's figures change. Undefined once the subject is deleted. */
export function useSubjectSummary(subjectId: string): SubjectSummary | undefined {
  return useStoreFields((state) => findSubjectSummary(state.data, subjectId));
}

/** Takes the topic's factory, so that a topic's code loads with the first screen that needs it. */
export function useActions<Actions>(createActions: (context: ActionContext) => Actions): Actions {
  const { store, device } = useServices();
  return useMemo(
    () => createActions(createActionContext(store, device)),
    [createActions, store, device],
  );
}
