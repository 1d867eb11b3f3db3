import { useEffect, useState, type ReactNode } from "react";
import { AppState } from "react-native";
import { Button } from "../../../components/UI/Button";
import { IconTile } from "../../../components/UI/IconTile";
import { InlineMessage } from "../../../components/UI/InlineMessage";
import { ListRow } from "../../../components/UI/ListRow";
import { ToggleRow } from "../../../components/UI/ToggleRow";
import { useDevice } from "../../../hooks/contexts";
import { useActions, useAppData, useStoreValue } from "../../../hooks/useStore";
import { useTimeFormat } from "../../../hooks/useTimeFormat";
import { createReminderActions } from "../../../state/actions/reminder";
import { ReminderTimeSheet } from "./ReminderTimeSheet";

export function ReminderRows(): ReactNode {
  const { reminderEnabled, reminderTime } = useAppData().profile;
  const isDenied = useStoreValue((state) => state.isReminderDenied);
  const { formatTime } = useTimeFormat();
  const { saveReminderSettings } = useActions(createReminderActions);
  const [isEditingTime, setIsEditingTime] = useState(false);

  return (
    <>
      <ToggleRow
        title="Daily reminder"
        detail={reminderEnabled ? `Every day at ${formatTime(reminderTime)}` : "Off"}
        leading={<IconTile icon="notifications" color="accent" />}
        isOn={reminderEnabled}
        onChange={(isOn) => saveReminderSettings({ reminderEnabled: isOn })}
      />
      {isDenied && <PermissionHint />}
      <ListRow
        title="Reminder time"
        detail={formatTime(reminderTime)}
        leading={<IconTile icon="alarm" color="accent" />}
        onPress={() => setIsEditingTime(true)}
      />
      {isEditingTime && (
        <ReminderTimeSheet initialTime={reminderTime} onClose={() => setIsEditingTime(false)} />
      )}
    </>
  );
}

/** Goes away when the student comes back from the system settings with the permission granted. */
function PermissionHint(): ReactNode {
  const { reminders, systemUi } = useDevice();
  const setReminderDenied = useStoreValue((state) => state.setReminderDenied);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", async () => {
      setReminderDenied((await reminders.permission()) !== "granted");
    });
    return () => subscription.remove();
  }, [reminders, setReminderDenied]);

  return (
    <>
      <InlineMessage
        tone="warning"
        text="Leeway isn't allowed to send notifications. Allow them in your phone's settings, then turn this on again."
      />
      <Button variant="link" label="Open settings" onPress={systemUi.openAppSettings} />
    </>
  );
}
