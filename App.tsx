import { Fredoka_500Medium } from "@expo-google-fonts/fredoka/500Medium";
import { Fredoka_600SemiBold } from "@expo-google-fonts/fredoka/600SemiBold";
import { useFonts } from "expo-font";
import { useEffect, useState, type ReactNode } from "react";
import { StatusBar } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { PALETTES } from "./src/constants/palettes";
import { PaletteContext, ServicesContext, useServices } from "./src/hooks/contexts";
import { useClockUpdates } from "./src/hooks/useClockUpdates";
import { ReducedMotionContext, useReducedMotionSetting } from "./src/hooks/useMotion";
import { useReminderSync } from "./src/hooks/useReminderSync";
import { useStoreValue } from "./src/hooks/useStore";
import { AppStack } from "./src/navigation/AppStack";
import { createAppStore } from "./src/state/store";
import type { Device } from "./src/types/device";

export function App({ device }: { device: Device }): ReactNode {
  const [services] = useState(() => ({ device, store: createAppStore(device) }));
  return (
    <ServicesContext value={services}>
      <AppShell />
    </ServicesContext>
  );
}

function AppShell(): ReactNode {
  const { store, device } = useServices();
  const [areFontsLoaded, fontError] = useFonts({ Fredoka_500Medium, Fredoka_600SemiBold });
  const isDataLoaded = useStoreValue((state) => state.isLoaded);
  const palette = useStoreValue((state) => PALETTES[state.data.profile.theme]);
  const isMotionReduced = useReducedMotionSetting();
  const isReady = isDataLoaded && (areFontsLoaded || fontError !== null);

  useClockUpdates();
  useReminderSync();
  useEffect(() => void store.getState().load(), [store]);
  useEffect(() => device.systemUi.applyTheme(palette.name, palette.background), [device, palette]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PaletteContext value={palette}>
        <ReducedMotionContext value={isMotionReduced}>
          <StatusBar barStyle={palette.name === "dark" ? "light-content" : "dark-content"} />
          {isReady && <AppStack onReady={device.systemUi.hideSplash} />}
        </ReducedMotionContext>
      </PaletteContext>
    </SafeAreaProvider>
  );
}
