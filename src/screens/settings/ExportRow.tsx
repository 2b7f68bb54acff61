import { useNavigation } from "@react-navigation/native";

import { Badge, LinkRow } from "../../components";
import { useIsPro } from "../../hooks/use-is-pro";

export const ExportRow = () => {
  const navigation = useNavigation();
  const isPro = useIsPro();

  return (
    <LinkRow
      label="Export"
      detail="A PDF report or CSV files"
      onPress={() =>
        isPro ? navigation.navigate("Export") : navigation.navigate("Upgrade", { reason: "export" })
      }
    >
      {!isPro && <Badge tone="muted" label="Pro" />}
    </LinkRow>
  );
};
