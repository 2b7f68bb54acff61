import { View } from "react-native";

import { Button, PromptPanel } from "../../components";
import { useOpenCreateForm } from "../../hooks/use-open-create-form";

type Props = { needsFirearm: boolean; needsAmmo: boolean };

export const SetupPrompts = ({ needsFirearm, needsAmmo }: Props) => {
  const openCreateForm = useOpenCreateForm();

  return (
    <View className="gap-3.5">
      {needsFirearm && (
        <PromptPanel
          artwork="pistol"
          title="Add your first firearm"
          message="Count every round and know when care is due."
        >
          <Button
            icon="plus"
            label="Add firearm"
            onPress={() => openCreateForm("FirearmForm", {})}
          />
        </PromptPanel>
      )}
      {needsAmmo && (
        <PromptPanel
          artwork="rifleCartridge"
          title="Add ammunition"
          message="Each session you log comes off your stock."
        >
          <Button
            variant="outlined"
            icon="plus"
            label="Add ammunition"
            onPress={() => openCreateForm("AmmoForm", {})}
          />
        </PromptPanel>
      )}
    </View>
  );
};
