import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState, type ReactNode } from "react";
import { createDeferredComponent } from "../components/createDeferredComponent";
import type { Palette } from "../constants/palettes";
import { isSetupComplete } from "../domain/semester/initialData";
import { useIsMotionReduced } from "../hooks/useMotion";
import { usePalette } from "../hooks/usePalette";
import { useStoreValue } from "../hooks/useStore";
import type { StoreState } from "../state/store";
import type { StackRoutes } from "../types/routes";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

const BaselineDateSheet = createDeferredComponent(
  () => import("../components/Modals/BaselineDateSheet"),
);
const Activity = createDeferredComponent(() => import("../screens/Activity"));
const CatchUp = createDeferredComponent(() => import("../screens/CatchUp"));
const DataRecovery = createDeferredComponent(() => import("../screens/DataRecovery"));
const ImportTimetable = createDeferredComponent(() => import("../screens/ImportTimetable"));
const PortalNumbers = createDeferredComponent(() => import("../screens/PortalNumbers"));
const Profile = createDeferredComponent(() => import("../screens/Profile"));
const Setup = createDeferredComponent(() => import("../screens/Setup"));
const ShareTimetable = createDeferredComponent(() => import("../screens/ShareTimetable"));
const Subject = createDeferredComponent(() => import("../screens/Subject"));
const SubjectEditor = createDeferredComponent(() => import("../screens/SubjectEditor"));
const Timetable = createDeferredComponent(() => import("../screens/Timetable"));
const Welcome = createDeferredComponent(() => import("../screens/Welcome"));
const Wrapped = createDeferredComponent(() => import("../screens/Wrapped"));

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
  const [launchPhase] = useState(phase);
  const ambiguousBaselineIds = useStoreValue((state) => state.ambiguousBaselineIds);

  return (
    <NavigationContainer
      theme={createNavigationTheme(palette)}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }}
      >
        {phase === "recovery" && <Stack.Screen name="DataRecovery" component={DataRecovery} />}
        {phase === "setup" && (
          <>
            <Stack.Screen name="Welcome" component={Welcome} />
            <Stack.Screen name="Setup" component={Setup} />
          </>
        )}
        {phase === "main" && (
          <>
            <Stack.Screen
              name="Tabs"
              component={Tabs}
              initialParams={launchPhase === "setup" ? { screen: "Subjects" } : undefined}
            />
            <Stack.Screen name="Profile" component={Profile} />
            <Stack.Screen name="CatchUp" component={CatchUp} options={WITHOUT_BACK_GESTURE} />
            <Stack.Screen name="Activity" component={Activity} />
            <Stack.Screen name="Subject" component={Subject} />
            <Stack.Screen name="SubjectEditor" component={SubjectEditor} />
            <Stack.Screen name="Timetable" component={Timetable} />
            <Stack.Screen name="ShareTimetable" component={ShareTimetable} />
            <Stack.Screen name="Wrapped" component={Wrapped} options={WITHOUT_BACK_GESTURE} />
          </>
        )}
        {/* The key closes these screens when the phase changes. */}
        <Stack.Group navigationKey={phase}>
          <Stack.Screen name="ImportTimetable" component={ImportTimetable} />
          <Stack.Screen name="PortalNumbers" component={PortalNumbers} />
        </Stack.Group>
      </Stack.Navigator>
      {ambiguousBaselineIds.length > 0 && <BaselineDateSheet subjectIds={ambiguousBaselineIds} />}
    </NavigationContainer>
  );
}
