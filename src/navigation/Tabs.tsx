import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigationState } from "@react-navigation/native";
import { Activity, type ReactNode } from "react";
import { createDeferredComponent } from "../components/createDeferredComponent";
import Today from "../screens/Today";
import type { ScreenProps, TabRoutes } from "../types/routes";
import { TabBar } from "./TabBar";
import { useAutomaticCatchUp } from "./useAutomaticCatchUp";

const Tab = createBottomTabNavigator<TabRoutes>();

const Subjects = createDeferredComponent(() => import("../screens/Subjects"));
const Calendar = createDeferredComponent(() => import("../screens/Calendar"));
const Settings = createDeferredComponent(() => import("../screens/Settings"));

export function Tabs(screenProps: ScreenProps<"Tabs">): ReactNode {
  useAutomaticCatchUp(screenProps);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Today" component={Today} />
      <Tab.Screen name="Subjects" component={Subjects} />
      <Tab.Screen name="Calendar" component={Calendar} />
      <Tab.Screen name="Settings" component={Settings} />
    </Tab.Navigator>
  );
}

/** Unsubscribes a tab from the store while another is selected, so that a mark renders one tab. */
function TabScene({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  return <Activity mode={isSelected ? "visible" : "hidden"}>{children}</Activity>;
}
