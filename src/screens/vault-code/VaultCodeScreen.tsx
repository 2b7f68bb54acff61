import { ScrollView } from "react-native";
import { useStore } from "zustand";

import {
  AppText,
  Artwork,
  Button,
  CenteredMessage,
  Notice,
  PAGE_SCROLL_PROPS,
  Panel,
  StackScreen,
} from "../../components";
import { useServices } from "../../hooks/use-services";
import type { StackProps } from "../../types/navigation";
import { splitIntoChunks } from "../../utils/collections";
import { splitVaultCode } from "../../utils/vault-code";

const GROUPS_PER_LINE = 3;

const formatCode = (code: string): string =>
  splitIntoChunks(splitVaultCode(code), GROUPS_PER_LINE)
    .map((groups) => groups.join(" "))
    .join("\n");

export const VaultCodeScreen = ({ navigation }: StackProps<"VaultCode">) => {
  const membership = useStore(useServices().sync.store, (snapshot) => snapshot.membership);

  return (
    <StackScreen
      title="Vault code"
      actions={<Button label="Done" onPress={navigation.goBack} className="grow" />}
    >
      {membership.state === "member" ? (
        <ScrollView {...PAGE_SCROLL_PROPS}>
          <Panel hasGrid className="items-center gap-4 py-6">
            <Artwork name="vault" width={96} height={96} />
            <AppText
              testID="vault-code"
              aria-label={[...membership.secrets.code].join(" ")}
              variant="code"
              color="primary"
              selectable
              className="text-center leading-9"
            >
              {formatCode(membership.secrets.code)}
            </AppText>
          </Panel>
          <Notice
            tone="warning"
            title="Write it down"
            message="Your backup can't be recovered without both this code and your passphrase. Keep them somewhere other than this phone."
            className="mt-3.5"
          />
        </ScrollView>
      ) : (
        <CenteredMessage
          icon="info"
          title="No vault"
          message="This phone is no longer in a vault."
        />
      )}
    </StackScreen>
  );
};
