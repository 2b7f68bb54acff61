import { View } from "react-native";

import { AppText, SectionHeader, SessionRow } from "../../components";
import { useNow } from "../../hooks/use-now";
import type { SessionWithLines } from "../../types/views";
import { formatDaysAgo } from "../../utils/format-date";

type Props = { session: SessionWithLines | null };

export const LastSessionSection = ({ session }: Props) => {
  const now = useNow();

  return (
    <View>
      <SectionHeader
        title="Last session"
        detail={session ? formatDaysAgo(session.startedAt, now) : undefined}
        className="mt-5"
      />
      {session ? (
        <SessionRow session={session} />
      ) : (
        <AppText color="muted" className="py-2">
          None yet. Log a range trip and the counts update by themselves.
        </AppText>
      )}
    </View>
  );
};
