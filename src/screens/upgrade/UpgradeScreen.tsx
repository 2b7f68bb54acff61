import { ScrollView, View } from "react-native";

import {
  AppText,
  Artwork,
  type Fact,
  FactList,
  LinkRow,
  PAGE_SCROLL_PROPS,
  SectionHeader,
  StackScreen,
} from "../../components";
import { formatLimit } from "../../domain/free-limits";
import type { UpgradeReason } from "../../types/billing";
import type { StackProps } from "../../types/navigation";

import { PurchaseActions } from "./PurchaseActions";
import { UsagePanel } from "./UsagePanel";

const REASON_MESSAGES: Record<UpgradeReason, string> = {
  firearms: formatLimit("firearms"),
  lots: formatLimit("lots"),
  entries: formatLimit("entries"),
  export: "PDF and CSV reports are part of Pro.",
  sync: "Backup and sync is part of Pro.",
};

const BENEFITS: Fact[] = [
  { icon: "check", title: "No limits", detail: "Firearms, ammunition and log entries" },
  { icon: "check", title: "PDF and CSV reports", detail: "For your insurer or your own files" },
  { icon: "check", title: "Backup and sync", detail: "Encrypted before it leaves your phone" },
];

export const UpgradeScreen = ({ navigation, route: { params } }: StackProps<"Upgrade">) => (
  <StackScreen title="Upgrade" actions={<PurchaseActions />}>
    <ScrollView {...PAGE_SCROLL_PROPS}>
      <View className="mb-3.5 flex-row items-center gap-4">
        <Artwork name="target" width={88} height={88} />
        <View className="flex-1">
          <AppText role="heading" variant="title" color="primary" hasGlow className="uppercase">
            RangeTally Pro
          </AppText>
          <AppText color="muted">
            {params.reason
              ? REASON_MESSAGES[params.reason]
              : "Your whole collection, on all your phones."}
          </AppText>
        </View>
      </View>
      <UsagePanel />
      <SectionHeader title="With Pro" className="mt-4" />
      <FactList facts={BENEFITS} />
      <AppText variant="meta" color="muted" className="mt-3">
        Pro renews each year through your app store account, unless you cancel there at least a day
        before. If it ends, your records stay and can still be edited.
      </AppText>
      <LinkRow label="Privacy" onPress={() => navigation.navigate("Privacy")} />
    </ScrollView>
  </StackScreen>
);
