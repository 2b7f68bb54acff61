import { runAction } from "../../hooks/run-action";
import { Button } from "../button/Button";
import { requestConfirmation } from "../dialog/request-confirmation";

export type DeleteRecordButtonProps = {
  label: string;
  question: string;
  /** What will happen to counts and history. */
  consequence: string;
  onDelete: () => Promise<unknown>;
  onDeleted: () => void;
};

export const DeleteRecordButton = ({
  label,
  question,
  consequence,
  onDelete,
  onDeleted,
}: DeleteRecordButtonProps) => {
  const confirmAndDelete = async () => {
    const isConfirmed = await requestConfirmation({
      title: question,
      message: consequence,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) {
      await onDelete();
      onDeleted();
    }
  };

  return (
    <Button
      variant="destructive"
      label={label}
      onPress={() => runAction(confirmAndDelete)}
      className="mt-6"
    />
  );
};
