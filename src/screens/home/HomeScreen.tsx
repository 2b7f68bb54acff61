import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { ScrollView, View } from "react-native";

import {
  Button,
  InlineMessage,
  PAGE_SCROLL_PROPS,
  Panel,
  QueryFallback,
  Stat,
  StatRow,
  TabScreen,
} from "../../components";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useOpenCreateForm } from "../../hooks/use-open-create-form";
import { useServices } from "../../hooks/use-services";
import { formatCount, pluralize } from "../../utils/format-number";

import { BackupNotice } from "./BackupNotice";
import { DueSection } from "./DueSection";
import { ExistingLogButton } from "./ExistingLogButton";
import { LastSessionSection } from "./LastSessionSection";
import { LowStockSection } from "./LowStockSection";
import { SetupPrompts } from "./SetupPrompts";

const TITLE = "RangeTally";

export const HomeScreen = () => {
  const openCreateForm = useOpenCreateForm();
  const { status, data: home } = useLiveQuery(useServices().home.loadHome);
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  if (!home) {
    return (
      <TabScreen title={TITLE} hasCursor>
        <QueryFallback status={status} />
      </TabScreen>
    );
  }

  const { firearmCount, lotCount, roundsOnHand, sessionCount, lastSession } = home;
  const isEmpty = firearmCount + lotCount + sessionCount === 0;

  const actions = firearmCount > 0 && (
    <>
      {lastSession && (
        <Button
          variant="outlined"
          label="Repeat last"
          onPress={() => openCreateForm("SessionForm", { repeatSessionId: lastSession.id })}
          className="grow"
        />
      )}
      <Button
        icon="plus"
        label="Log session"
        onPress={() => openCreateForm("SessionForm", {})}
        className="grow"
      />
    </>
  );

  return (
    <TabScreen title={TITLE} hasCursor actions={actions}>
      <ScrollView {...PAGE_SCROLL_PROPS} ref={scrollRef}>
        <BackupNotice />
        {!isEmpty && (
          <View className="mb-3.5">
            <Panel>
              <StatRow>
                <Stat
                  size="hero"
                  value={formatCount(firearmCount)}
                  label={pluralize(firearmCount, "Firearm")}
                />
                <Stat
                  size="hero"
                  value={formatCount(roundsOnHand)}
                  label={`${pluralize(roundsOnHand, "Round")} on hand`}
                />
                <Stat
                  size="hero"
                  value={formatCount(sessionCount)}
                  label={pluralize(sessionCount, "Session")}
                />
              </StatRow>
            </Panel>
            {firearmCount > 0 && (
              <DueSection dueReminders={home.dueReminders} nextReminder={home.nextReminder} />
            )}
            <LowStockSection lots={home.lowStockLots} />
            <LastSessionSection session={lastSession} />
          </View>
        )}
        <SetupPrompts needsFirearm={firearmCount === 0} needsAmmo={lotCount === 0} />
        {isEmpty && (
          <View className="mt-1 items-center gap-1">
            <ExistingLogButton />
            <InlineMessage tone="muted" icon="lock" text="No account. Stays on this phone." />
          </View>
        )}
      </ScrollView>
    </TabScreen>
  );
};
