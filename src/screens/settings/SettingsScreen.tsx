import { ScrollView } from "react-native";

import {
  AppText,
  Divider,
  LinkRow,
  PAGE_SCROLL_PROPS,
  SectionHeader,
  StackScreen,
} from "../../components";
import type { StackProps } from "../../types/navigation";
import { APP_VERSION } from "../../utils/app-version";

import { AppLockRow } from "./AppLockRow";
import { CurrencyRow } from "./CurrencyRow";
import { DataRows } from "./DataRows";
import { DeleteAllButton } from "./DeleteAllButton";
import { NotificationRow } from "./NotificationRow";
import { PlanPanel } from "./PlanPanel";
import { SettingSwitch } from "./SettingSwitch";

export const SettingsScreen = ({ navigation }: StackProps<"Settings">) => (
  <StackScreen title="Settings">
    <ScrollView {...PAGE_SCROLL_PROPS}>
      <PlanPanel />

      <SectionHeader title="Your records" className="mt-5" />
      <DataRows />

      <SectionHeader title="This phone" className="mt-5" />
      <NotificationRow />
      <Divider />
      <AppLockRow />
      <Divider />
      <SettingSwitch
        name="areScanlinesOn"
        label="Scanlines"
        detail="The faint lines of an old monitor"
      />
      <Divider />
      <CurrencyRow />

      <SectionHeader title="About" className="mt-5" />
      <LinkRow
        label="Privacy"
        detail="What is stored, and where"
        onPress={() => navigation.navigate("Privacy")}
      />
      <Divider />
      <LinkRow
        label="Licenses"
        detail="Fonts and open-source libraries"
        onPress={() => navigation.navigate("Licenses")}
      />

      <DeleteAllButton />
      <AppText variant="meta" color="muted" className="mt-5 text-center">
        RangeTally {APP_VERSION}
      </AppText>
    </ScrollView>
  </StackScreen>
);
