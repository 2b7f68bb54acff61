import { FallbackScreen } from "../../components";
import { showToast } from "../../hooks/toast-store";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useRecordId } from "../../hooks/use-record-id";
import { useServices } from "../../hooks/use-services";
import type { StackProps } from "../../types/navigation";

import { FirearmForm } from "./FirearmForm";

export const FirearmFormScreen = ({ navigation, route: { params } }: StackProps<"FirearmForm">) => {
  const givenId = params.firearmId ?? params.newRecordId;
  const firearmId = useRecordId(givenId);
  const { status, data } = useLiveQuery(useServices().firearms.loadFirearmForm, firearmId);
  const title = params.firearmId ? "Edit firearm" : "Add firearm";

  if (!data) {
    return <FallbackScreen title={title} status={status} />;
  }

  const leaveForm = (firearmName: string) => {
    showToast(`${firearmName} ${params.firearmId ? "saved" : "added"}.`);
    if (givenId) {
      navigation.goBack();
    } else {
      navigation.replace("FirearmDetail", { firearmId });
    }
  };

  return <FirearmForm title={title} firearmId={firearmId} data={data} onSaved={leaveForm} />;
};
