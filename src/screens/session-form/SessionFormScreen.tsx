import { ScrollView } from "react-native";

import {
  Button,
  FallbackScreen,
  PAGE_SCROLL_PROPS,
  PromptPanel,
  StackScreen,
} from "../../components";
import { isOwned } from "../../domain/firearm";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useOpenCreateForm } from "../../hooks/use-open-create-form";
import { useRecordId } from "../../hooks/use-record-id";
import { useServices } from "../../hooks/use-services";
import type { StackProps } from "../../types/navigation";

import { SessionForm } from "./SessionForm";

export const SessionFormScreen = ({ route: { params } }: StackProps<"SessionForm">) => {
  const openCreateForm = useOpenCreateForm();
  const sessionId = useRecordId(params.sessionId);
  const { sessions, adapters } = useServices();
  const { status, data } = useLiveQuery(
    sessions.loadSessionForm,
    params.repeatSessionId ?? sessionId,
  );
  const title = params.sessionId ? "Edit session" : "Log session";

  if (!data) {
    return <FallbackScreen title={title} status={status} />;
  }

  if (!params.sessionId && !data.firearms.some(isOwned)) {
    return (
      <StackScreen title={title}>
        <ScrollView {...PAGE_SCROLL_PROPS}>
          <PromptPanel
            artwork="pistol"
            title="Add a firearm first"
            message="A session records the rounds fired with each firearm. You'll come straight back here."
          >
            <Button
              icon="plus"
              label="Add firearm"
              onPress={() =>
                openCreateForm("FirearmForm", { newRecordId: adapters.crypto.createUuid() })
              }
            />
          </PromptPanel>
        </ScrollView>
      </StackScreen>
    );
  }

  return <SessionForm title={title} sessionId={sessionId} params={params} data={data} />;
};
