import type { Profile } from "../../domain/schema";
import { updateProfile } from "../../domain/semester/settings";
import type { ActionContext } from "./context";

type ReminderSettings = Pick<Profile, "reminderEnabled" | "reminderTime">;

export interface ReminderActions {
  saveReminderSettings(changes: Partial<ReminderSettings>): void;
  /** Makes the phone's schedule match the profile, and turns the reminder off if it cannot. */
  syncReminder(): Promise<void>;
}

export function createReminderActions({
  commit,
  getState,
  showNotice,
  device,
}: ActionContext): ReminderActions {
  // A permission prompt can be slow, and a later call must not overtake the one that waits for it.
  let queue = Promise.resolve();

  function disableReminder(message: string): void {
    commit((data) => updateProfile(data, { reminderEnabled: false }), { isAutomatic: true });
    showNotice(message, "error");
  }

  async function applyProfile(): Promise<void> {
    const { reminderEnabled, reminderTime } = getState().data.profile;
    if (!reminderEnabled) {
      await device.reminders
        .cancel()
        .catch(() => showNotice("Could not cancel the reminder.", "error"));
      return;
    }
    const result = await device.reminders.schedule(reminderTime).catch(() => "failed");
    getState().setReminderDenied(result === "denied");
    if (result === "denied") {
      disableReminder("The daily reminder is off: it needs your permission.");
    }
    if (result === "failed") disableReminder("Could not set the reminder. Try again.");
  }

  return {
    saveReminderSettings: (changes) => commit((data) => updateProfile(data, changes)),
    syncReminder() {
      queue = queue.then(applyProfile);
      return queue;
    },
  };
}
