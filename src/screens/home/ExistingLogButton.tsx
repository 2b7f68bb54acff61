import { useNavigation } from "@react-navigation/native";

import { Button, type Option, requestOption } from "../../components";

const SOURCES: Option<"Import" | "Transfer" | "Backup">[] = [
  {
    value: "Import",
    label: "Import a spreadsheet",
    detail: "Firearms or ammunition from a CSV file",
  },
  { value: "Transfer", label: "Restore a transfer file", detail: "Saved on your previous phone" },
  { value: "Backup", label: "Join a vault", detail: "Your backup or another phone, with Pro" },
];

export const ExistingLogButton = () => {
  const navigation = useNavigation();

  const openSource = async () => {
    const screenName = await requestOption({ title: "Bring your log", options: SOURCES });
    if (screenName) {
      navigation.navigate(screenName);
    }
  };

  return <Button variant="plain" label="I already have a log" onPress={openSource} />;
};
