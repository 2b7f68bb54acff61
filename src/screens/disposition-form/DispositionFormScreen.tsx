import {
  AppText,
  DateField,
  FallbackScreen,
  FormScreen,
  NotesField,
  Panel,
  RadioField,
} from "../../components";
import { DISPOSITION_LABELS, getFirearmName } from "../../domain/firearm";
import { useIsPro } from "../../hooks/use-is-pro";
import { useLeaveWithToast } from "../../hooks/use-leave-with-toast";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useNow } from "../../hooks/use-now";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { useServices } from "../../hooks/use-services";
import type { StackProps } from "../../types/navigation";
import type { Firearm } from "../../types/records";
import { toDateString } from "../../utils/dates";
import { dispositionFormSchema } from "../../validation/firearm-form";

const TITLE = "No longer owned";

const DispositionForm = ({ firearm }: { firearm: Firearm }) => {
  const { firearms } = useServices();
  const leaveWithToast = useLeaveWithToast();
  const now = useNow();
  const isPro = useIsPro();
  const form = useSchemaForm(dispositionFormSchema, () => ({
    disposition: firearm.disposition ?? "sold",
    dispositionOn: firearm.dispositionOn ?? toDateString(now),
    dispositionNote: firearm.dispositionNote,
  }));

  return (
    <FormScreen
      title={TITLE}
      form={form}
      saveLabel="Save status"
      onSave={(input) => firearms.saveDisposition(firearm.id, input)}
      onSaved={(_result, { disposition }) => leaveWithToast(`Marked as ${disposition}.`)}
    >
      <Panel className="gap-1">
        <AppText variant="name">{getFirearmName(firearm)}</AppText>
        <AppText variant="meta" color="muted">
          It keeps its history, but leaves Home, new sessions, reminders and the insured total. You
          can bring it back.{!isPro && " It still counts toward the free plan."}
        </AppText>
      </Panel>
      <RadioField
        form={form}
        name="disposition"
        label="What happened"
        labelsByValue={DISPOSITION_LABELS}
      />
      <DateField form={form} name="dispositionOn" label="Date" />
      <NotesField form={form} name="dispositionNote" placeholder="Dealer, price or report number" />
    </FormScreen>
  );
};

export const DispositionFormScreen = ({ route: { params } }: StackProps<"DispositionForm">) => {
  const { status, data } = useLiveQuery(useServices().firearms.loadFirearmForm, params.firearmId);

  return data?.firearm ? (
    <DispositionForm firearm={data.firearm} />
  ) : (
    <FallbackScreen title={TITLE} status={status} />
  );
};
