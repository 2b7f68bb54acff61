import { DarkTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { dismissOverlay } from "../hooks/overlay-store";
import { blockTouchesBriefly } from "../hooks/touch-block-store";
import { AmmoDetailScreen } from "../screens/ammo-detail/AmmoDetailScreen";
import { AmmoFormScreen } from "../screens/ammo-form/AmmoFormScreen";
import { BackupScreen } from "../screens/backup/BackupScreen";
import { CameraScreen } from "../screens/camera/CameraScreen";
import { CreateVaultScreen } from "../screens/create-vault/CreateVaultScreen";
import { DispositionFormScreen } from "../screens/disposition-form/DispositionFormScreen";
import { DueListScreen } from "../screens/due-list/DueListScreen";
import { ExportScreen } from "../screens/export/ExportScreen";
import { FirearmDetailScreen } from "../screens/firearm-detail/FirearmDetailScreen";
import { FirearmFormScreen } from "../screens/firearm-form/FirearmFormScreen";
import { ImportScreen } from "../screens/import/ImportScreen";
import { JoinVaultScreen } from "../screens/join-vault/JoinVaultScreen";
import { LicensesScreen } from "../screens/licenses/LicensesScreen";
import { MaintenanceFormScreen } from "../screens/maintenance-form/MaintenanceFormScreen";
import { PhotoViewerScreen } from "../screens/photo-viewer/PhotoViewerScreen";
import { PrivacyScreen } from "../screens/privacy/PrivacyScreen";
import { ReminderFormScreen } from "../screens/reminder-form/ReminderFormScreen";
import { RestoreFileScreen } from "../screens/restore-file/RestoreFileScreen";
import { SaveFileScreen } from "../screens/save-file/SaveFileScreen";
import { SessionDetailScreen } from "../screens/session-detail/SessionDetailScreen";
import { SessionFormScreen } from "../screens/session-form/SessionFormScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { StatisticsScreen } from "../screens/statistics/StatisticsScreen";
import { StockAdjustmentScreen } from "../screens/stock-adjustment/StockAdjustmentScreen";
import { TransferScreen } from "../screens/transfer/TransferScreen";
import { UpgradeScreen } from "../screens/upgrade/UpgradeScreen";
import { VaultCodeScreen } from "../screens/vault-code/VaultCodeScreen";
import { COLORS } from "../theme/tokens";
import type { StackParams } from "../types/navigation";

import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParams>();

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.background, card: COLORS.background },
};

// iOS 26 goes back on a swipe anywhere, which would take the viewer's own swipes.
const PHOTO_VIEWER_OPTIONS = { animation: "fade", fullScreenGestureEnabled: false } as const;

export const RootNavigator = () => (
  // A sheet or dialog belongs to the screen that opened it.
  <NavigationContainer theme={THEME} onStateChange={dismissOverlay}>
    <Stack.Navigator
      screenListeners={{ focus: blockTouchesBriefly }}
      screenOptions={{ headerShown: false, title: "RangeTally" }}
    >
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
      <Stack.Screen name="Camera" component={CameraScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={PHOTO_VIEWER_OPTIONS}
      />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="Upgrade" component={UpgradeScreen} />
      <Stack.Screen name="DispositionForm" component={DispositionFormScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="CreateVault" component={CreateVaultScreen} />
      <Stack.Screen name="JoinVault" component={JoinVaultScreen} />
      <Stack.Screen name="VaultCode" component={VaultCodeScreen} />
      <Stack.Screen name="Transfer" component={TransferScreen} />
      <Stack.Screen name="SaveFile" component={SaveFileScreen} />
      <Stack.Screen name="RestoreFile" component={RestoreFileScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Statistics" component={StatisticsScreen} />
    </Stack.Navigator>
  </NavigationContainer>
);
