import { ScrollView, View } from "react-native";

import {
  AppText,
  Artwork,
  Button,
  DeleteRecordButton,
  FallbackScreen,
  InlineMessage,
  NotesSection,
  PAGE_SCROLL_PROPS,
  Panel,
  PhotoSection,
  PropertyList,
  SectionHeader,
  StackScreen,
  Stat,
} from "../../components";
import { getSessionTitle, sumRounds } from "../../domain/session";
import { useLeaveWithToast } from "../../hooks/use-leave-with-toast";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useOpenCreateForm } from "../../hooks/use-open-create-form";
import { useServices } from "../../hooks/use-services";
import type { StackProps } from "../../types/navigation";
import { formatDate } from "../../utils/format-date";
import { formatCount, formatRounds, pluralize } from "../../utils/format-number";
import { joinDetails } from "../../utils/format-text";
import { formatMoney } from "../../utils/money";

import { LineCard } from "./LineCard";

export const SessionDetailScreen = ({ navigation, route }: StackProps<"SessionDetail">) => {
  const openCreateForm = useOpenCreateForm();
  const { sessionId } = route.params;
  const { sessions } = useServices();
  const leaveWithToast = useLeaveWithToast();
  const { status, data: session } = useLiveQuery(sessions.loadSession, sessionId);

  if (!session) {
    return <FallbackScreen title="Session" status={status} />;
  }
  const { cost, currency } = session;
  const rounds = sumRounds(session.lines);
  const restoredRounds = sumRounds(session.lines.filter((line) => line.lotName !== null));

  return (
    <StackScreen
      title="Session"
      onEdit={() => navigation.navigate("SessionForm", { sessionId })}
      actions={
        <Button
          label="Repeat this session"
          onPress={() => openCreateForm("SessionForm", { repeatSessionId: sessionId })}
          className="grow"
        />
      }
    >
      <ScrollView {...PAGE_SCROLL_PROPS}>
        <Panel hasGrid>
          <AppText role="heading" variant="heading">
            {getSessionTitle(session)}
          </AppText>
          <AppText variant="meta" color="muted">
            {joinDetails(
              formatDate(session.startedAt, "weekdayAndDate"),
              formatDate(session.startedAt, "time"),
            )}
          </AppText>
          <View className="mt-1 flex-row items-end justify-between">
            <Stat
              size="hero"
              value={formatCount(rounds)}
              label={`${pluralize(rounds, "Round")} fired`}
              className="shrink"
            />
            <Artwork name="target" width={84} height={84} />
          </View>
        </Panel>
        <SectionHeader title="Firearms and rounds" />
        <View className="gap-2.5">
          {session.lines.map((line) => (
            <LineCard key={line.id} line={line} />
          ))}
        </View>
        <PhotoSection title="Targets" photos={session.photos} />
        <PropertyList
          title="Cost"
          valuesByLabel={{
            Ammunition: cost.amount === null ? null : formatMoney(cost.amount, currency),
          }}
        />
        {cost.isPartial && <InlineMessage tone="muted" text="Leaves out rounds without a price." />}
        <NotesSection notes={session.notes} />
        <DeleteRecordButton
          label="Delete session"
          question="Delete this session?"
          consequence={`Your firearms' counts go down by ${formatRounds(rounds)}, and your stock goes up by ${formatRounds(restoredRounds)}. Its notes and photos are removed.${session.precedesRecount ? " You have recounted since, so check the stock afterwards." : ""}`}
          onDelete={() => sessions.deleteSession(sessionId)}
          onDeleted={() => leaveWithToast("Session deleted.")}
        />
      </ScrollView>
    </StackScreen>
  );
};
