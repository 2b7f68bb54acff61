import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { View } from "react-native";

import { AppText, Artwork, IconButton, Panel } from "../../components";
import {
  FIREARM_TYPE_LABELS,
  getFirearmName,
  getModelName,
  maskSerial,
} from "../../domain/firearm";
import { useAppStateChange } from "../../hooks/use-app-state-change";
import type { Firearm } from "../../types/records";
import { joinDetails } from "../../utils/format-text";

const SerialRow = ({ serial }: { serial: string }) => {
  const [isRevealed, setIsRevealed] = useState(false);
  useFocusEffect(useCallback(() => () => setIsRevealed(false), []));
  useAppStateChange(() => setIsRevealed(false));

  return (
    <View className="-my-3 flex-row items-center">
      <AppText variant="meta" color="muted" className="shrink">
        Serial <AppText variant="meta">{isRevealed ? serial : maskSerial(serial)}</AppText>
      </AppText>
      <IconButton
        icon={isRevealed ? "eyeOff" : "eye"}
        label={isRevealed ? "Hide serial" : "Show serial"}
        color="primary"
        size={18}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    </View>
  );
};

type Props = { firearm: Firearm };

export const FirearmPanel = ({ firearm }: Props) => (
  <Panel hasGrid>
    <AppText role="heading" variant="heading">
      {getFirearmName(firearm)}
    </AppText>
    <AppText variant="meta" color="muted">
      {joinDetails(
        firearm.nickname !== null && getModelName(firearm),
        FIREARM_TYPE_LABELS[firearm.type],
        firearm.caliber,
      )}
    </AppText>
    <View className="items-center py-1">
      <Artwork name={firearm.type} width={254} height={112} />
    </View>
    {firearm.serial !== null && <SerialRow serial={firearm.serial} />}
  </Panel>
);
