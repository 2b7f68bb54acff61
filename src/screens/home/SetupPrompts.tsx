import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { Button, PromptPanel } from "../../components";

type Props = { needsFirearm: boolean; needsAmmo: boolean };

export const SetupPrompts = ({ needsFirearm, needsAmmo }: Props) => {
  const navigation = useNavigation();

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
            onPress={() => navigation.navigate("FirearmForm", {})}
          />
        </PromptPanel>
      )}
      {needsAmmo && (
        <PromptPanel
          artwork="cartridge"
          title="Add ammunition"
          message="Each session you log comes off your stock."
        >
          <Button
            variant="outlined"
            icon="plus"
            label="Add ammunition"
            onPress={() => navigation.navigate("AmmoForm", {})}
          />
        </PromptPanel>
      )}
    </View>
  );
};
