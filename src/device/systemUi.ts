import { hide } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Linking } from "react-native";
import type { SystemUi } from "../types/device";

export const systemUi: SystemUi = {
  hideSplash: hide,
  setBackgroundColor: (color) => void setBackgroundColorAsync(color),
  openAppSettings: () => void Linking.openSettings(),
};
