import { useState } from "react";

import { dismissOverlay, openOverlay } from "../../hooks/overlay-store";
import { Button } from "../button/Button";

import { Dialog } from "./Dialog";
import { DialogField } from "./DialogField";

const CONFIRMATION_WORD = "DELETE";
const INPUT_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

type Props = { title: string; message: string; onConfirm: () => void };

const EraseDialog = ({ title, message, onConfirm }: Props) => {
  const [text, setText] = useState("");

  return (
    <Dialog
      title={title}
      message={message}
      actions={
        <>
          <Button variant="outlined" label="Cancel" onPress={dismissOverlay} className="grow" />
          <Button
            variant="destructive"
            label="Delete everything"
            isDisabled={text.trim().toUpperCase() !== CONFIRMATION_WORD}
            onPress={onConfirm}
            className="grow"
          />
        </>
      }
    >
      <DialogField
        label={INPUT_LABEL}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        returnKeyType="done"
      />
    </Dialog>
  );
};

/** Confirms an erasure by having the owner type a word. */
export const requestEraseConfirmation = async (title: string, message: string): Promise<boolean> =>
  (await openOverlay<true>((close) => (
    <EraseDialog title={title} message={message} onConfirm={() => close(true)} />
  ))) ?? false;
