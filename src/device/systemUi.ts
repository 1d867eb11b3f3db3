import { hide } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, Linking } from "react-native";
import type { SystemUi } from "../types/device";

export const systemUi: SystemUi = {
  hideSplash: hide,
  applyTheme(colorScheme, backgroundColor) {
    Appearance.setColorScheme(colorScheme);
    void setBackgroundColorAsync(backgroundColor);
  },
  openAppSettings: () => void Linking.openSettings(),
};
