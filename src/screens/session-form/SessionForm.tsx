import { Watch } from "react-hook-form";

import {
  FormScreen,
  InlineMessage,
  NotesField,
  PhotosField,
  requestDate,
  SelectField,
  Stat,
  SuggestingField,
} from "../../components";
import { getLatestSessionStart } from "../../domain/date-rules";
import { formatNewlyDue } from "../../domain/reminder-text";
import { sumRounds } from "../../domain/session";
import { isRepeatable, type LineDraft, parseDraftRounds } from "../../domain/session-lines";
import { useLeaveWithToast } from "../../hooks/use-leave-with-toast";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { useServices } from "../../hooks/use-services";
import type { SessionFormContext } from "../../services/sessions/session-service";
import type { StackParams } from "../../types/navigation";
import type { Timestamp } from "../../types/records";
import { sumBy } from "../../utils/collections";
import { formatRelativeDateTime } from "../../utils/format-date";
import { formatCount, formatRounds, pluralize } from "../../utils/format-number";
import { sessionFormSchema } from "../../validation/session-form";

import { getInitialValues } from "./initial-values";
import { LineList } from "./LineList";

const RoundTotal = ({ lines }: { lines: LineDraft[] }) => {
  const rounds = sumBy(lines, parseDraftRounds);
  return (
    <Stat
      size="heading"
      value={formatCount(rounds)}
      label={pluralize(rounds, "Round")}
      className="pr-2"
    />
  );
};

type Props = {
  title: string;
  sessionId: string;
  params: StackParams["SessionForm"];
  data: SessionFormContext;
};

export const SessionForm = ({ title, sessionId, params, data }: Props) => {
  const leaveWithToast = useLeaveWithToast();
  const { sessions, adapters } = useServices();
  const form = useSchemaForm(sessionFormSchema, () => getInitialValues(params, data, adapters));
  const savedSession = params.sessionId ? data.session : null;
  const omitsLines = !savedSession && data.session?.lines.some((line) => !isRepeatable(data, line));

  const requestStart = async (startedAt: Timestamp) => {
    const date = await requestDate(adapters.datePicker, "Date and time", {
      mode: "datetime",
      value: new Date(startedAt),
      maximumDate: new Date(getLatestSessionStart(adapters.clock.now())),
    });
    return date?.getTime();
  };

  return (
    <FormScreen
      title={title}
      form={form}
      saveLabel="Save session"
      summary={
        <Watch
          control={form.control}
          name="lines"
          render={(lines) => <RoundTotal lines={lines} />}
        />
      }
      onSave={(input) => sessions.saveSession(sessionId, input)}
      onSaved={(newlyDue, { lines }) => {
        const rounds = formatRounds(sumRounds(lines));
        const result = savedSession ? `Session saved with ${rounds}.` : `${rounds} logged.`;
        leaveWithToast(`${result} ${formatNewlyDue(newlyDue)}`.trim());
      }}
    >
      {omitsLines && (
        <InlineMessage tone="warning" text="Firearms that you no longer own are left out." />
      )}
      <SelectField
        form={form}
        name="startedAt"
        label="Date and time"
        formatValue={(startedAt: Timestamp) =>
          formatRelativeDateTime(startedAt, adapters.clock.now())
        }
        requestValue={requestStart}
      />
      <SuggestingField
        form={form}
        name="location"
        label="Location"
        placeholder="Optional"
        suggestions={data.recentLocations}
      />
      <LineList form={form} options={data} savedSession={savedSession} />
      <PhotosField form={form} name="photos" label="Target photos" />
      <NotesField form={form} name="notes" placeholder="Drills, distances, malfunctions" />
    </FormScreen>
  );
};
