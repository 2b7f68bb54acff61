import { isOwned, isOwnedOn } from "../../domain/firearm";
import type { LineOptions } from "../../domain/session-lines";
import type { Form } from "../../hooks/use-schema-form";
import type { Firearm, Timestamp } from "../../types/records";
import type { SessionWithLines } from "../../types/views";
import { toDateString } from "../../utils/dates";
import type { SessionFormValues, SessionInput } from "../../validation/session-form";

export type LinesProps = {
  form: Form<SessionFormValues, SessionInput>;
  options: LineOptions;
  /** The session as stored, when it is being edited. */
  savedSession: SessionWithLines | null;
};

export type LineProps = LinesProps & { lineIndex: number };

/** A session on an earlier day can also have a firearm that was sold since. */
export const listSelectableFirearms = (
  { form, options }: LinesProps,
  now: Timestamp,
): Firearm[] => {
  const date = toDateString(form.getValues("startedAt"));
  const isBackDated = date < toDateString(now);
  return options.firearms.filter((firearm) =>
    isBackDated ? isOwnedOn(firearm, date) : isOwned(firearm),
  );
};
