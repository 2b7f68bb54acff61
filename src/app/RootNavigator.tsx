import { DarkTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { dismissOverlay } from "../hooks/overlay-store";
import { AmmoDetailScreen } from "../screens/ammo-detail/AmmoDetailScreen";
import { AmmoFormScreen } from "../screens/ammo-form/AmmoFormScreen";
import { DueListScreen } from "../screens/due-list/DueListScreen";
import { FirearmDetailScreen } from "../screens/firearm-detail/FirearmDetailScreen";
import { FirearmFormScreen } from "../screens/firearm-form/FirearmFormScreen";
import { MaintenanceFormScreen } from "../screens/maintenance-form/MaintenanceFormScreen";
import { ReminderFormScreen } from "../screens/reminder-form/ReminderFormScreen";
import { SessionDetailScreen } from "../screens/session-detail/SessionDetailScreen";
import { SessionFormScreen } from "../screens/session-form/SessionFormScreen";
import { StockAdjustmentScreen } from "../screens/stock-adjustment/StockAdjustmentScreen";
import { COLORS } from "../theme/tokens";
import type { StackParams } from "../types/navigation";

import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParams>();

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.background, card: COLORS.background },
};

export const RootNavigator = () => (
  // A sheet or dialog belongs to the screen that opened it.
  <NavigationContainer theme={THEME} onStateChange={dismissOverlay}>
    <Stack.Navigator screenOptions={{ headerShown: false, title: "RangeTally" }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="FirearmDetail" component={FirearmDetailScreen} />
      <Stack.Screen name="FirearmForm" component={FirearmFormScreen} />
      <Stack.Screen name="AmmoDetail" component={AmmoDetailScreen} />
      <Stack.Screen name="AmmoForm" component={AmmoFormScreen} />
      <Stack.Screen name="ReceiptForm" component={StockAdjustmentScreen} />
      <Stack.Screen name="RecountForm" component={StockAdjustmentScreen} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="SessionForm" component={SessionFormScreen} />
      <Stack.Screen name="MaintenanceForm" component={MaintenanceFormScreen} />
      <Stack.Screen name="ReminderForm" component={ReminderFormScreen} />
      <Stack.Screen name="DueList" component={DueListScreen} />
    </Stack.Navigator>
  </NavigationContainer>
);
