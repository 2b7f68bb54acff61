import { Button, requestEraseConfirmation } from "../../components";
import { restartApp } from "../../hooks/restart-store";
import { showToast } from "../../hooks/toast-store";
import { useExclusiveAction } from "../../hooks/use-exclusive-action";
import { useServices } from "../../hooks/use-services";

export const DeleteAllButton = () => {
  const services = useServices();
  const { isRunning, runExclusively } = useExclusiveAction();

  const deleteAllData = async () => {
    await services.deleteAllData().finally(restartApp);
    showToast("All data deleted.");
  };

  const confirmAndDelete = async () => {
    const isConfirmed = await requestEraseConfirmation(
      "Delete all data?",
      "Every record, photo and reminder on this phone is erased for good. Pro stays yours. A backup on the server and your other phones keep their copies.",
    );
    if (isConfirmed) {
      await runExclusively(deleteAllData, "Not everything could be deleted. Try again.");
    }
  };

  return (
    <Button
      variant="destructive"
      label={isRunning ? "Deleting…" : "Delete all data"}
      isDisabled={isRunning}
      onPress={confirmAndDelete}
      className="mt-6"
    />
  );
};
