import { ScrollView } from "react-native";

import {
  Button,
  type Fact,
  FactList,
  PAGE_SCROLL_PROPS,
  PromptPanel,
  SectionHeader,
  StackScreen,
} from "../../components";
import { useOpenCreateForm } from "../../hooks/use-open-create-form";

const FACTS: Fact[] = [
  { icon: "target", title: "How often you shoot", detail: "A calendar of your range days" },
  { icon: "ammo", title: "What it costs", detail: "Ammunition and maintenance" },
  { icon: "firearm", title: "What you shoot most", detail: "Rounds by firearm and caliber" },
];

export const EmptyStatistics = () => {
  const openCreateForm = useOpenCreateForm();

  return (
    <StackScreen
      title="Statistics"
      actions={
        <Button
          icon="plus"
          label="Log session"
          onPress={() => openCreateForm("SessionForm", {})}
          className="grow"
        />
      }
    >
      <ScrollView {...PAGE_SCROLL_PROPS}>
        <PromptPanel
          artwork="target"
          title="No statistics yet"
          message="Log your first range trip to start following your progress."
        />
        <SectionHeader title="You will see" className="mt-5" />
        <FactList facts={FACTS} />
      </ScrollView>
    </StackScreen>
  );
};
