import { useState } from "react";
import { View } from "react-native";

import {
  Button,
  DeleteRecordButton,
  FallbackScreen,
  HistoryList,
  PhotoSection,
  SegmentedTabs,
  SessionRow,
  StackScreen,
} from "../../components";
import { getFirearmName, isOwned } from "../../domain/firearm";
import { summarizeLots } from "../../domain/session";
import { useLeaveWithToast } from "../../hooks/use-leave-with-toast";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useOpenCreateForm } from "../../hooks/use-open-create-form";
import { DETAIL_PAGE_SIZE, usePageLimit } from "../../hooks/use-page-limit";
import { useServices } from "../../hooks/use-services";
import type { FirearmDetail } from "../../services/firearms/firearm-service";
import type { StackProps } from "../../types/navigation";

import { DispositionNotice } from "./DispositionNotice";
import { EventRow } from "./EventRow";
import { FirearmPanel } from "./FirearmPanel";
import { FirearmProperties } from "./FirearmProperties";
import { FirearmStats } from "./FirearmStats";
import { ReminderSection } from "./ReminderSection";

const TAB_LABELS = { practice: "Practice", maintenance: "Maintenance" };

const getPracticeHistory = ({ sessions, sessionCount }: FirearmDetail) => ({
  items: sessions.map((session) => ({
    id: session.id,
    date: session.startedAt,
    row: <SessionRow session={session} subtitle={summarizeLots(session.lines)} />,
  })),
  totalCount: sessionCount,
  emptyMessage: "No sessions yet. Each one you log adds to the round count.",
});

const getMaintenanceHistory = ({ events, eventCount, currency }: FirearmDetail) => ({
  items: events.map((event) => ({
    id: event.id,
    date: event.date,
    row: <EventRow event={event} currency={currency} />,
  })),
  totalCount: eventCount,
  emptyMessage: "No maintenance yet. Log a cleaning to start counting the rounds since.",
});

export const FirearmDetailScreen = ({ navigation, route }: StackProps<"FirearmDetail">) => {
  const openCreateForm = useOpenCreateForm();
  const { firearmId } = route.params;
  const { firearms } = useServices();
  const leaveWithToast = useLeaveWithToast();
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>("practice");
  const { limit, loadNextPage } = usePageLimit(DETAIL_PAGE_SIZE);
  const { status, data: detail } = useLiveQuery(firearms.loadFirearmDetail, firearmId, limit);

  if (!detail) {
    return <FallbackScreen title="Firearm" status={status} />;
  }
  const { firearm } = detail;

  return (
    <StackScreen
      title="Firearm"
      onEdit={() => navigation.navigate("FirearmForm", { firearmId })}
      actions={
        isOwned(firearm) && (
          <>
            <Button
              variant="outlined"
              icon="plus"
              label="Session"
              accessibilityLabel="Log session"
              onPress={() => openCreateForm("SessionForm", { firearmId })}
              className="grow"
            />
            <Button
              label="Log maintenance"
              onPress={() => openCreateForm("MaintenanceForm", { firearmId })}
              className="grow"
            />
          </>
        )
      }
    >
      <HistoryList
        {...(tab === "practice" ? getPracticeHistory(detail) : getMaintenanceHistory(detail))}
        onLoadMore={loadNextPage}
        header={
          <View>
            <FirearmPanel firearm={firearm} />
            <DispositionNotice firearm={firearm} />
            <FirearmStats detail={detail} />
            {isOwned(firearm) && <ReminderSection firearm={firearm} reminders={detail.reminders} />}
            <SegmentedTabs labelsByValue={TAB_LABELS} value={tab} onChange={setTab} />
          </View>
        }
        footer={
          <View>
            <FirearmProperties firearm={firearm} currency={detail.currency} />
            <PhotoSection title="Photos" photos={detail.photos} />
            {isOwned(firearm) && (
              <Button
                variant="outlined"
                label="Sold, lost or stolen"
                onPress={() => navigation.navigate("DispositionForm", { firearmId })}
                className="-mb-3.5 mt-6"
              />
            )}
            <DeleteRecordButton
              label="Delete firearm"
              question={`Delete ${getFirearmName(firearm)}?`}
              consequence={`Its serial, notes, photos, maintenance history and reminders are removed. Sessions keep their rounds, marked "deleted firearm", and your ammunition counts don't change.`}
              onDelete={() => firearms.deleteFirearm(firearmId)}
              onDeleted={() => leaveWithToast("Firearm deleted.")}
            />
          </View>
        }
      />
    </StackScreen>
  );
};
