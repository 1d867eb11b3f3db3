import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState, type ReactNode } from "react";
import { createDeferredComponent } from "../components/createDeferredComponent";
import type { Palette } from "../constants/palettes";
import { isSetupComplete } from "../domain/semester/initialData";
import { useServices } from "../hooks/contexts";
import { useIsMotionReduced } from "../hooks/useMotion";
import { usePalette } from "../hooks/usePalette";
import { useStoreValue } from "../hooks/useStore";
import type { StoreState } from "../state/store";
import type { StackRoutes } from "../types/routes";
import { getLaunchNavigationState } from "./automaticCatchUp";
import * as screens from "./deferredScreens";
import { ScreenErrorBoundary } from "./ScreenErrorBoundary";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

const BaselineDateSheet = createDeferredComponent(
  () => import("../components/Modals/BaselineDateSheet"),
);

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
          <Stack.Screen name="DataRecovery" component={screens.DataRecovery} />
        )}
        {phase === "setup" && <Stack.Screen name="Welcome" component={screens.Welcome} />}
        {phase === "main" && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Profile" component={screens.Profile} />
            <Stack.Screen
              name="CatchUp"
              component={screens.CatchUp}
              options={WITHOUT_BACK_GESTURE}
            />
            <Stack.Screen name="Activity" component={screens.Activity} />
            <Stack.Screen name="Subject" component={screens.Subject} />
            <Stack.Screen name="SubjectEditor" component={screens.SubjectEditor} />
            <Stack.Screen name="Timetable" component={screens.Timetable} />
            <Stack.Screen name="ShareTimetable" component={screens.ShareTimetable} />
            <Stack.Screen name="Backup" component={screens.Backup} />
            <Stack.Screen name="Report" component={screens.Report} />
            <Stack.Screen name="NewSemester" component={screens.NewSemester} />
            <Stack.Screen name="PastSemesters" component={screens.PastSemesters} />
            <Stack.Screen
              name="Wrapped"
              component={screens.Wrapped}
              options={WITHOUT_BACK_GESTURE}
            />
          </>
        )}
        {/* Setup outlives its phase, to choose the screens that follow it. */}
        <Stack.Screen name="Setup" component={screens.Setup} />
        {/* The key closes these screens when the phase changes. */}
        <Stack.Group navigationKey={phase}>
          <Stack.Screen name="ImportTimetable" component={screens.ImportTimetable} />
          <Stack.Screen name="PortalNumbers" component={screens.PortalNumbers} />
          <Stack.Screen name="Restore" component={screens.Restore} />
        </Stack.Group>
      </Stack.Navigator>
      {ambiguousBaselineIds.length > 0 && <BaselineDateSheet subjectIds={ambiguousBaselineIds} />}
    </NavigationContainer>
  );
}
