import { createAppStore } from "../src/state/store";

/** A clock that reads `localTime`, which a test can reassign. */
export function createFixedClock(localTime = "2027-01-20T12:00") {
  const clock = { localTime, now: () => new Date(clock.localTime), uses24HourFormat: () => true };
  return clock;
}

/** Creates and loads a store, as a launch of the app does. */
export async function launchStore(storage, clock = createFixedClock()) {
  const store = createAppStore({ storage, clock });
  await store.getState().load();
  return store;
}

/** Saves start on earlier timers, and memory storage settles in microtasks. */
export function waitForSaves() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
