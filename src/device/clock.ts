import { getCalendars } from "expo-localization";
import type { Clock } from "../types/device";

export const clock: Clock = {
  now: () => new Date(),
  uses24HourFormat: () => getCalendars()[0].uses24hourClock ?? true,
};
