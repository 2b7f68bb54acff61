import { useNavigation } from "@react-navigation/native";

import { Button, Notice } from "../../components";
import { formatDisposition } from "../../domain/firearm";
import { runAction } from "../../hooks/run-action";
import { showToast } from "../../hooks/toast-store";
import { useServices } from "../../hooks/use-services";
import type { Firearm } from "../../types/records";

type Props = { firearm: Firearm };

export const DispositionNotice = ({ firearm }: Props) => {
  const navigation = useNavigation();
  const { firearms } = useServices();
  const title = formatDisposition(firearm);

  const clearDisposition = async () => {
    await firearms.clearDisposition(firearm.id);
    showToast("Back among your firearms.");
  };

  return (
    title !== null && (
      <Notice
        tone="muted"
        title={title}
        message={firearm.dispositionNote || "Its history stays in your log."}
        className="mt-3.5"
        actions={
          <>
            <Button
              variant="outlined"
              label="Change"
              onPress={() => navigation.navigate("DispositionForm", { firearmId: firearm.id })}
              className="grow"
            />
            <Button
              variant="outlined"
              label="Bring back"
              onPress={() => runAction(clearDisposition)}
              className="grow"
            />
          </>
        }
      />
    )
  );
};
