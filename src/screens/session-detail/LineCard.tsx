import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";

import { AppText, Artwork, Icon } from "../../components";
import { getLineFirearmLabel, getLineLotLabel } from "../../domain/session";
import type { NamedSessionLine } from "../../types/views";
import { formatCount, formatRounds } from "../../utils/format-number";

type Props = { line: NamedSessionLine };

/** The upper row opens the firearm and the lower row the lot, while they exist. */
export const LineCard = ({ line }: Props) => {
  const navigation = useNavigation();
  const { firearmId, lotId } = line;
  const hasFirearm = line.firearmName !== null;
  const hasLot = lotId !== null && line.lotName !== null;

  return (
    <View className="border border-divider bg-surface">
      <Pressable
        role="button"
        aria-label={`${getLineFirearmLabel(line)}, ${line.caliber}, ${formatRounds(line.rounds)}`}
        disabled={!hasFirearm}
        onPress={() => navigation.navigate("FirearmDetail", { firearmId })}
        className="flex-row items-center gap-3 px-3.5 py-3 active:bg-divider"
      >
        <Artwork
          name={line.firearmType ?? "other"}
          width={68}
          height={42}
          color={hasFirearm ? "primary" : "outline"}
        />
        <View className="flex-1">
          <AppText variant="name" color={hasFirearm ? "foreground" : "muted"} numberOfLines={2}>
            {getLineFirearmLabel(line)}
          </AppText>
          <View className="flex-row items-center gap-2">
            <AppText variant="meta" color="muted" numberOfLines={2} className="flex-1">
              {line.caliber}
            </AppText>
            <AppText variant="heading" color="primary">
              {formatCount(line.rounds)}
            </AppText>
          </View>
        </View>
      </Pressable>
      <Pressable
        role="button"
        disabled={!hasLot}
        onPress={hasLot ? () => navigation.navigate("AmmoDetail", { lotId }) : undefined}
        className="min-h-12 flex-row items-center gap-2 border-t border-divider px-3.5 py-1.5 active:bg-divider"
      >
        <Icon name="ammo" size={16} />
        <AppText
          variant="meta"
          color={hasLot ? "foreground" : "muted"}
          numberOfLines={2}
          className="flex-1"
        >
          {getLineLotLabel(line)}
        </AppText>
        {hasLot && <Icon name="forward" size={16} />}
      </Pressable>
    </View>
  );
};
