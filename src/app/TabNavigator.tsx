import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { AmmoListScreen } from "../screens/ammo-list/AmmoListScreen";
import { FirearmListScreen } from "../screens/firearm-list/FirearmListScreen";
import { HomeScreen } from "../screens/home/HomeScreen";
import { SessionListScreen } from "../screens/session-list/SessionListScreen";
import type { TabParams } from "../types/navigation";

import { TabBar } from "./TabBar";
import { useNotifications } from "./use-notifications";

const Tab = createBottomTabNavigator<TabParams>();

export const TabNavigator = () => {
  useNotifications();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Firearms" component={FirearmListScreen} />
      <Tab.Screen name="Ammo" component={AmmoListScreen} />
      <Tab.Screen name="Sessions" component={SessionListScreen} />
    </Tab.Navigator>
  );
};
