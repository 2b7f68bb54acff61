import { createLineDraft, repeatLines } from "../../domain/session-lines";
import type { SessionFormContext } from "../../services/sessions/session-service";
import type { Adapters } from "../../types/adapters";
import type { StackParams } from "../../types/navigation";
import type { SessionFormValues } from "../../validation/session-form";

/** `data.session` is the session to edit or the one to repeat, depending on `params`. */
export const getInitialValues = (
  params: StackParams["SessionForm"],
  data: SessionFormContext,
  { clock, crypto }: Adapters,
): SessionFormValues => {
  const { session } = data;
  if (session && params.sessionId) {
    return {
      startedAt: session.startedAt,
      location: session.location ?? "",
      lines: session.lines.map(({ id, firearmId, lotId, rounds }) => ({
        id,
        firearmId,
        lotId,
        rounds: String(rounds),
      })),
      photos: data.photos,
      notes: session.notes,
    };
  }

  const repeatedLines = repeatLines(data, session?.lines ?? []);
  const drafts =
    repeatedLines.length > 0 ? repeatedLines : [createLineDraft(data, params.firearmId)];
  return {
    startedAt: clock.now(),
    location: session?.location ?? "",
    lines: drafts.map((draft) => ({ ...draft, id: crypto.createUuid() })),
    photos: [],
    notes: "",
  };
};
