import { FlatList, ScrollView } from "react-native";

import LICENSES from "../../../assets/licenses.json";
import { AppText, Divider, LinkRow, PAGE_SCROLL_PROPS, Sheet, StackScreen } from "../../components";
import { openOverlay } from "../../hooks/overlay-store";

const showLicenseText = (name: string, text: string) =>
  openOverlay(() => (
    <Sheet title="License" isFullHeight>
      <ScrollView {...PAGE_SCROLL_PROPS}>
        <AppText variant="name" className="mb-2">
          {name}
        </AppText>
        <AppText variant="meta" color="muted" selectable>
          {text}
        </AppText>
      </ScrollView>
    </Sheet>
  ));

export const LicensesScreen = () => (
  <StackScreen title="Licenses">
    <FlatList
      {...PAGE_SCROLL_PROPS}
      data={LICENSES}
      keyExtractor={({ name }) => name}
      renderItem={({ item }) => (
        <LinkRow
          label={item.name}
          detail={item.license}
          onPress={() => showLicenseText(item.name, item.text)}
        />
      )}
      ItemSeparatorComponent={Divider}
      initialNumToRender={20}
    />
  </StackScreen>
);
