import * as Notifications from "expo-notifications";
import { toMinutes } from "../domain/times";
import type { Reminders } from "../types/device";

/** Scheduling under an existing identifier replaces that notification, so there is never a second. */
const REMINDER_ID = "daily-reminder";

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

export const reminders: Reminders = {
  async schedule(timeHHmm) {
    // Android 13 shows the permission prompt only once a channel exists. On iOS this is a no-op.
    await Notifications.setNotificationChannelAsync(REMINDER_ID, {
      name: "Daily reminder",
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    if (!granted) return "denied";

    // Without a handler, a notification is not shown while the app is open.
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

    const minutes = toMinutes(timeHHmm);
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: {
        title: "How did today go?",
        body: "Mark your classes to keep your numbers exact.",
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        hour: Math.floor(minutes / 60),
        minute: minutes % 60,
        channelId: REMINDER_ID,
      },
    });
    return "scheduled";
  },
  cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
  async permission() {
    const { status } = await Notifications.getPermissionsAsync();
    return status;
  },
};
