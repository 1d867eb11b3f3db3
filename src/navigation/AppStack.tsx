import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState, type ReactNode } from "react";
import type { Palette } from "../constants/palettes";
import { isSetupComplete } from "../domain/semester/initialData";
import { useServices } from "../hooks/contexts";
import { useIsMotionReduced } from "../hooks/useMotion";
import { usePalette } from "../hooks/usePalette";
import { useStoreValue } from "../hooks/useStore";
import * as deferred from "../screens/deferred";
import type { StoreState } from "../state/store";
import type { StackRoutes } from "../types/routes";
import { getLaunchNavigationState } from "./automaticCatchUp";
import { ScreenErrorBoundary } from "./ScreenErrorBoundary";
import { Tabs } from "./Tabs";
import { usePreloadedScreens } from "./usePreloadedScreens";

const Stack = createNativeStackNavigator<StackRoutes>();

/** For screens with sideways swipes of their own. */
const WITHOUT_BACK_GESTURE = { gestureEnabled: false };

function getPhase({ failedLoad, data }: StoreState): "recovery" | "setup" | "main" {
  if (failedLoad) return "recovery";
  return isSetupComplete(data) ? "main" : "setup";
}

function createNavigationTheme({ name, background }: Palette): Theme {
  return { ...DefaultTheme, dark: name === "dark", colors: { ...DefaultTheme.colors, background } };
}

export function AppStack({ onReady }: { onReady: () => void }): ReactNode {
  usePreloadedScreens();
  const palette = usePalette();
  const isMotionReduced = useIsMotionReduced();
  const phase = useStoreValue(getPhase);
  const { store } = useServices();
  const [initialState] = useState(() =>
    phase === "main" ? getLaunchNavigationState(store.getState()) : undefined,
  );
  const ambiguousBaselineIds = useStoreValue((state) => state.ambiguousBaselineIds);

  return (
    <NavigationContainer
      initialState={initialState}
      theme={createNavigationTheme(palette)}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }}
      >
        {phase === "recovery" && (
          <Stack.Screen name="DataRecovery" component={deferred.DataRecovery} />
        )}
        {phase === "setup" && <Stack.Screen name="Welcome" component={deferred.Welcome} />}
        {phase === "main" && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Profile" component={deferred.Profile} />
            <Stack.Screen
              name="CatchUp"
              component={deferred.CatchUp}
              options={WITHOUT_BACK_GESTURE}
            />
            <Stack.Screen name="Activity" component={deferred.Activity} />
            <Stack.Screen name="Subject" component={deferred.Subject} />
            <Stack.Screen name="SubjectEditor" component={deferred.SubjectEditor} />
            <Stack.Screen name="Timetable" component={deferred.Timetable} />
            <Stack.Screen name="ShareTimetable" component={deferred.ShareTimetable} />
            <Stack.Screen name="Backup" component={deferred.Backup} />
            <Stack.Screen name="Report" component={deferred.Report} />
            <Stack.Screen name="NewSemester" component={deferred.NewSemester} />
            <Stack.Screen name="PastSemesters" component={deferred.PastSemesters} />
            <Stack.Screen
              name="Wrapped"
              component={deferred.Wrapped}
              options={WITHOUT_BACK_GESTURE}
            />
          </>
        )}
        {/* Setup outlives its phase, to choose the screens that follow it. */}
        <Stack.Screen name="Setup" component={deferred.Setup} />
        {/* The key closes these screens when the phase changes. */}
        <Stack.Group navigationKey={phase}>
          <Stack.Screen name="ImportTimetable" component={deferred.ImportTimetable} />
          <Stack.Screen name="PortalNumbers" component={deferred.PortalNumbers} />
          <Stack.Screen name="Restore" component={deferred.Restore} />
        </Stack.Group>
      </Stack.Navigator>
      {ambiguousBaselineIds.length > 0 && (
        <deferred.BaselineDateSheet subjectIds={ambiguousBaselineIds} />
      )}
    </NavigationContainer>
  );
}
