import { useEffect } from "react";
import { createReminderActions } from "../state/actions/reminder";
import { useActions, useStoreValue } from "./useStore";

/** The schedule follows the profile, whatever changed it: a launch, Settings, a restore or Undo. */
export function useReminderSync(): void {
  const { syncReminder } = useActions(createReminderActions);
  const isProfileLoaded = useStoreValue((state) => state.isLoaded && !state.failedLoad);
  const isEnabled = useStoreValue((state) => state.data.profile.reminderEnabled);
  const time = useStoreValue((state) => state.data.profile.reminderTime);

  useEffect(() => {
    if (isProfileLoaded) void syncReminder();
  }, [syncReminder, isProfileLoaded, isEnabled, time]);
}
