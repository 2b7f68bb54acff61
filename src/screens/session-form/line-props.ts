import type { LineOptions } from "../../domain/session-lines";
import type { Form } from "../../hooks/use-schema-form";
import type { SessionWithLines } from "../../types/views";
import type { SessionFormValues, SessionInput } from "../../validation/session-form";

export type LinesProps = {
  form: Form<SessionFormValues, SessionInput>;
  options: LineOptions;
  /** The session as stored, when it is being edited. */
  savedSession: SessionWithLines | null;
};

export type LineProps = LinesProps & { lineIndex: number };
