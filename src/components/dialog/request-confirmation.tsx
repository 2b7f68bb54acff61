import { dismissOverlay, openOverlay } from "../../hooks/overlay-store";
import { Button } from "../button/Button";

import { Dialog } from "./Dialog";

type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export const requestConfirmation = async ({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
}: Confirmation): Promise<boolean> => {
  const result = await openOverlay<true>((close) => (
    <Dialog
      title={title}
      message={message}
      actions={
        <>
          <Button
            variant="outlined"
            label={cancelLabel}
            onPress={dismissOverlay}
            className="grow"
          />
          <Button
            variant={isDestructive ? "destructive" : "filled"}
            label={confirmLabel}
            onPress={() => close(true)}
            className="grow"
          />
        </>
      }
    />
  ));
  return result ?? false;
};
