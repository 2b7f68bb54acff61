import { FlatList, View } from "react-native";

import { Artwork, LinkRow, PAGE_SCROLL_PROPS, SectionHeader, Sheet } from "../../components";
import { DISPOSITION_LABELS } from "../../domain/firearm";
import { sumRounds } from "../../domain/session";
import type { RankedTotal } from "../../domain/statistics/rankings";
import { openOverlay } from "../../hooks/overlay-store";
import { formatCount, formatQuantity, formatRounds } from "../../utils/format-number";
import { joinDetails } from "../../utils/format-text";

import { formatShare } from "./format-statistics";
import { ShareRow } from "./ShareRow";

const INLINE_ENTRY_COUNT = 5;

type Props = { noun: "firearm" | "caliber"; entries: RankedTotal[] };

export const RankingSection = ({ noun, entries }: Props) => {
  const title = `Rounds by ${noun}`;
  const totalRounds = sumRounds(entries);
  const maxRounds = entries[0]?.rounds ?? 0;
  const remainingEntries = entries.slice(INLINE_ENTRY_COUNT);
  const remainingRounds = sumRounds(remainingEntries);

  const renderEntry = ({ key, name, rounds, firearm }: RankedTotal) => (
    <ShareRow
      key={key}
      name={joinDetails(name, firearm?.disposition && DISPOSITION_LABELS[firearm.disposition])}
      value={formatCount(rounds)}
      detail={formatShare(rounds, totalRounds)}
      ratio={rounds / maxRounds}
      isHighlighted={rounds === maxRounds}
      artwork={
        firearm && (
          <Artwork
            name={firearm.type}
            width={52}
            height={34}
            color={rounds === maxRounds ? "primary" : "chart"}
          />
        )
      }
    />
  );

  const openFullRanking = () =>
    openOverlay(() => (
      <Sheet title={title}>
        <FlatList
          {...PAGE_SCROLL_PROPS}
          data={entries}
          initialNumToRender={15}
          windowSize={5}
          renderItem={({ item }) => renderEntry(item)}
        />
      </Sheet>
    ));

  return (
    <View>
      <SectionHeader title={title} className="mb-1 mt-5" />
      {entries.slice(0, INLINE_ENTRY_COUNT).map(renderEntry)}
      {remainingEntries.length > 0 && (
        <LinkRow
          label={formatQuantity(remainingEntries.length, `more ${noun}`)}
          detail={joinDetails(
            formatRounds(remainingRounds),
            formatShare(remainingRounds, totalRounds),
          )}
          onPress={openFullRanking}
        />
      )}
    </View>
  );
};
