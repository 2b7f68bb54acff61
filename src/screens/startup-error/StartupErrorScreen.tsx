import {
  Button,
  CenteredMessage,
  OverlayHost,
  requestEraseConfirmation,
  StandaloneScreen,
} from "../../components";
import { restartApp } from "../../hooks/restart-store";
import { eraseDeviceData } from "../../services/erase-device-data";
import type { Adapters } from "../../types/adapters";
import { getUserMessage } from "../../utils/errors";

type Props = { error: unknown; adapters: Adapters };

export const StartupErrorScreen = ({ error, adapters }: Props) => {
  const cause = getUserMessage(error, "It couldn't be read or updated just now.");

  const startFresh = async () => {
    const isConfirmed = await requestEraseConfirmation(
      "Start with an empty log?",
      "The log that can't be opened is erased for good, with its photos. You can then restore a transfer file or join your vault.",
    );
    if (isConfirmed) {
      await eraseDeviceData(adapters).finally(restartApp);
    }
  };

  return (
    <OverlayHost>
      <StandaloneScreen
        actions={
          <>
            <Button variant="destructive" label="Start fresh" onPress={startFresh} />
            <Button label="Retry" onPress={restartApp} />
          </>
        }
      >
        <CenteredMessage
          icon="warning"
          iconColor="danger"
          title="Couldn't open your log"
          message={`${cause} Your records have not been changed.`}
        />
      </StandaloneScreen>
    </OverlayHost>
  );
};
