import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { Activity, createContext, useContext, type ReactNode } from "react";
import * as deferred from "../screens/deferred";
import { Today } from "../screens/Today";
import type { TabRoutes } from "../types/routes";
import { useCatchUpOnResume } from "./automaticCatchUp";
import { ScreenErrorBoundary } from "./ScreenErrorBoundary";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();
const SelectedRouteKeyContext = createContext<string | undefined>(undefined);

export function Tabs(): ReactNode {
  useCatchUpOnResume();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => (
        <SelectedRouteKeyContext value={state.routes[state.index]?.key}>
          {children}
        </SelectedRouteKeyContext>
      )}
      screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Today" component={Today} />
      <Tab.Screen name="Subjects" component={deferred.Subjects} />
      <Tab.Screen name="Calendar" component={deferred.Calendar} />
      <Tab.Screen name="Plan" component={deferred.Plan} />
      <Tab.Screen name="Settings" component={deferred.Settings} />
    </Tab.Navigator>
  );
}

/** Unsubscribes a tab from the store while another is selected, so that a mark renders one tab. */
function TabScene({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const isSelected = useContext(SelectedRouteKeyContext) === routeKey;
  return (
    <Activity mode={isSelected ? "visible" : "hidden"}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </Activity>
  );
}
