import { isOwned, isOwnedOn } from "../../domain/firearm";
import type { LineOptions } from "../../domain/session-lines";
import type { Form } from "../../hooks/use-schema-form";
import type { Firearm } from "../../types/records";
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

/** A saved session can also be corrected to a firearm that was sold since. */
export const listSelectableFirearms = ({ options, savedSession }: LinesProps): Firearm[] =>
  options.firearms.filter((firearm) =>
    savedSession ? isOwnedOn(firearm, toDateString(savedSession.startedAt)) : isOwned(firearm),
  );
