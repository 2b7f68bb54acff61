import {
  CountField,
  DateField,
  FormScreen,
  MoneyField,
  NotesField,
  PhotosField,
  RadioField,
  SecretField,
  SectionHeader,
  TextField,
} from "../../components";
import { FIREARM_TYPE_LABELS, getFirearmName } from "../../domain/firearm";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { useServices } from "../../hooks/use-services";
import type { FirearmFormContext } from "../../services/firearms/firearm-service";
import { formatPlainAmount } from "../../utils/money";
import { firearmFormSchema, type FirearmFormValues } from "../../validation/firearm-form";

import { AdditionalCalibersField } from "./AdditionalCalibersField";
import { IdentityFields } from "./IdentityFields";

const toFormValues = ({ firearm, photos }: FirearmFormContext): FirearmFormValues => ({
  make: firearm?.make ?? "",
  model: firearm?.model ?? "",
  caliber: firearm?.caliber ?? "",
  type: firearm?.type ?? "pistol",
  nickname: firearm?.nickname ?? "",
  serial: firearm?.serial ?? "",
  acquiredOn: firearm?.acquiredOn ?? null,
  startingRounds: firearm?.startingRounds ? String(firearm.startingRounds) : "",
  additionalCalibers: firearm?.additionalCalibers ?? [],
  notes: firearm?.notes ?? "",
  purchasePrice: formatPlainAmount(firearm?.purchasePrice),
  currentValue: formatPlainAmount(firearm?.currentValue),
  photos,
});

type Props = {
  title: string;
  firearmId: string;
  data: FirearmFormContext;
  onSaved: (firearmName: string) => void;
};

export const FirearmForm = ({ title, firearmId, data, onSaved }: Props) => {
  const { firearms } = useServices();
  const form = useSchemaForm(firearmFormSchema, () => toFormValues(data));

  return (
    <FormScreen
      title={title}
      form={form}
      saveLabel="Save firearm"
      onSave={(input) => firearms.saveFirearm(firearmId, input)}
      onSaved={(_result, input) => onSaved(getFirearmName(input))}
    >
      <IdentityFields form={form} isNew={data.firearm === null} />
      <RadioField form={form} name="type" label="Type" labelsByValue={FIREARM_TYPE_LABELS} />
      <SectionHeader title="Optional" className="mt-1" />
      <TextField form={form} name="nickname" nextName="serial" label="Nickname" />
      <SecretField
        form={form}
        name="serial"
        label="Serial"
        autoCapitalize="characters"
        hint="Always shown masked, until you reveal it."
      />
      <DateField form={form} name="acquiredOn" label="Acquired" isClearable />
      <CountField
        form={form}
        name="startingRounds"
        label="Starting round count"
        placeholder="0"
        unit="rounds"
        hint="Rounds fired before you began this log."
      />
      <AdditionalCalibersField form={form} />
      <NotesField form={form} name="notes" />
      <SectionHeader title="For insurance" className="mt-1" />
      <MoneyField
        form={form}
        name="purchasePrice"
        nextName="currentValue"
        label="Purchase price"
        unit={data.currency}
      />
      <MoneyField form={form} name="currentValue" label="Current value" unit={data.currency} />
      <PhotosField form={form} name="photos" label="Photos" />
    </FormScreen>
  );
};
