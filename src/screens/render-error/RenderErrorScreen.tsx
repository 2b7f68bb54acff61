import { Button, CenteredMessage, StandaloneScreen } from "../../components";
import { restartApp } from "../../hooks/restart-store";

export const RenderErrorScreen = () => (
  <StandaloneScreen actions={<Button label="Back to Home" onPress={restartApp} />}>
    <CenteredMessage
      icon="warning"
      iconColor="danger"
      title="Something went wrong"
      message="This screen couldn't be shown. Everything you saved is still in your log."
    />
  </StandaloneScreen>
);
