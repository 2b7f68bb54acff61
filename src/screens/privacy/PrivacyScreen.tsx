import { ScrollView } from "react-native";

import {
  AppText,
  type Fact,
  FactList,
  PAGE_SCROLL_PROPS,
  Panel,
  SectionHeader,
  StackScreen,
} from "../../components";

const LOCAL_FACTS: Fact[] = [
  {
    icon: "lock",
    title: "Encrypted records",
    detail: "Your log is encrypted with a key that never leaves this phone.",
  },
  {
    icon: "camera",
    title: "Private photos",
    detail: "They stay in the app's own storage, out of your gallery, without location data.",
  },
  {
    icon: "info",
    title: "Not in phone backups",
    detail:
      "iCloud and Android backups skip your log. To keep a copy, save a transfer file or turn on Backup and sync.",
  },
];

const OUTGOING_FACTS: Fact[] = [
  {
    icon: "sync",
    title: "Backup and sync",
    detail:
      "Records are encrypted here before upload. Our server sees how many there are, their sizes, when they change and your network address, but can't read them. Photos are not sent.",
  },
  {
    icon: "warning",
    title: "Error reports",
    detail:
      "Only while sync is on, a failed sync sends an error code, the app version and whether this is iOS or Android. It holds no id, and you can switch it off.",
  },
  {
    icon: "share",
    title: "Files you share",
    detail:
      "Reports leave out serials unless you tick the box. Transfer files are encrypted with your passphrase.",
  },
  {
    icon: "check",
    title: "Buying Pro",
    detail:
      "Apple or Google handles the payment. The app contacts the store only after you open Upgrade.",
  },
];

export const PrivacyScreen = () => (
  <StackScreen title="Privacy">
    <ScrollView {...PAGE_SCROLL_PROPS}>
      <Panel hasGrid className="gap-1">
        <AppText role="heading" variant="heading">
          Your log is yours alone
        </AppText>
        <AppText color="muted">No account, no ads, no analytics and no tracking.</AppText>
      </Panel>
      <SectionHeader title="On this phone" className="mt-5" />
      <FactList facts={LOCAL_FACTS} />
      <SectionHeader title="Only when you choose" className="mt-5" />
      <FactList facts={OUTGOING_FACTS} />
    </ScrollView>
  </StackScreen>
);
