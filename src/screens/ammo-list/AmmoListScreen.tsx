import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { SectionList } from "react-native";

import {
  AppText,
  Button,
  PAGE_SCROLL_PROPS,
  QueryFallback,
  SectionHeader,
  TabScreen,
} from "../../components";
import type { CaliberGroup } from "../../domain/ammo-lot";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useOpenCreateForm } from "../../hooks/use-open-create-form";
import { useServices } from "../../hooks/use-services";
import type { AmmoList } from "../../services/ammo/ammo-service";
import type { AmmoLotWithStock } from "../../types/views";
import { formatCount, formatQuantity, pluralize } from "../../utils/format-number";

import { LotCard } from "./LotCard";
import { StockSummary } from "./StockSummary";

/** `group` is null for the depleted lots. */
type Section = { key: string; group: CaliberGroup | null; data: AmmoLotWithStock[] };

const toSections = ({ groups, depletedLots }: AmmoList): Section[] =>
  [
    ...groups.map((group) => ({ key: `caliber:${group.caliber}`, group, data: group.lots })),
    { key: "depleted", group: null, data: depletedLots },
  ].filter((section) => section.data.length > 0);

const LotSectionHeader = ({ section: { group, data } }: { section: Section }) =>
  group ? (
    <SectionHeader title={group.caliber} keepsCase className="mb-2 mt-2">
      <AppText variant="meta" color="muted">
        <AppText variant="section">{formatCount(group.quantityOnHand)}</AppText>{" "}
        {pluralize(group.quantityOnHand, "round")}
      </AppText>
    </SectionHeader>
  ) : (
    <SectionHeader title="Depleted" detail={formatQuantity(data.length, "lot")} />
  );

export const AmmoListScreen = () => {
  const openCreateForm = useOpenCreateForm();
  const { status, data: list } = useLiveQuery(useServices().ammo.loadAmmoList);
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <TabScreen
      title="Ammo"
      actions={
        <Button
          icon="plus"
          label="Add ammunition"
          onPress={() => openCreateForm("AmmoForm", {})}
          className="grow"
        />
      }
    >
      {list ? (
        <SectionList
          {...PAGE_SCROLL_PROPS}
          ref={scrollRef}
          sections={toSections(list)}
          renderItem={({ item, section }) => <LotCard lot={item} isCompact={!section.group} />}
          renderSectionHeader={({ section }) => <LotSectionHeader section={section} />}
          stickySectionHeadersEnabled={false}
          ListHeaderComponent={<StockSummary list={list} />}
        />
      ) : (
        <QueryFallback status={status} />
      )}
    </TabScreen>
  );
};
