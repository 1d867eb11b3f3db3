import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import type { Haptics } from "../types/device";

/** Haptics are optional feedback: a phone without a vibrator must not raise an error. */
function ignoreFailure(): void {}

export const haptics: Haptics = {
  playTap: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignoreFailure),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignoreFailure),
};
