import { createStore, type StoreApi } from "zustand/vanilla";
import type { Reminders } from "../../src/types/device";

interface ReminderState {
  isScheduled: boolean;
  time: string | null;
}

export interface MemoryReminders extends Reminders {
  store: StoreApi<ReminderState>;
}

export function createMemoryReminders(isDenied: () => boolean = () => false): MemoryReminders {
  const store = createStore<ReminderState>(() => ({ isScheduled: false, time: null }));
  return {
    store,
    async schedule(time) {
      if (isDenied()) return "denied";
      store.setState({ isScheduled: true, time });
      return "scheduled";
    },
    cancel: async () => store.setState({ isScheduled: false, time: null }),
    permission: async () => (isDenied() ? "denied" : "granted"),
  };
}
