import { useEffect } from "react";
import { useWatch } from "react-hook-form";

import { DateField, FirearmField, InlineMessage, RadioField } from "../../components";
import type { Firearm } from "../../types/records";

import type { ExportFormProps } from "./export-form-props";

type Props = ExportFormProps & { firearms: Firearm[]; isEmpty: boolean };

const DateRangeFields = ({ form, isEmpty }: Omit<Props, "firearms">) => {
  const [startDate, endDate] = useWatch({
    control: form.control,
    name: ["scope.startDate", "scope.endDate"],
  });

  // The error sits under the end date, but a change to either date causes or clears it.
  useEffect(() => {
    void form.trigger("scope.endDate");
  }, [form, startDate, endDate]);

  return (
    <>
      <DateField form={form} name="scope.startDate" label="First day" />
      <DateField form={form} name="scope.endDate" label="Last day" />
      {isEmpty && (
        <InlineMessage
          tone="warning"
          text="Nothing was recorded on these dates. Try a wider range."
        />
      )}
    </>
  );
};

export const ScopeFields = ({ form, firearms, isEmpty }: Props) => {
  const kind = useWatch({ control: form.control, name: "scope.kind" });

  return (
    <>
      <RadioField
        form={form}
        name="scope.kind"
        label="What to export"
        labelsByValue={{
          all: "All",
          ...(firearms.length > 0 && { firearm: "Firearm" }),
          dateRange: "Dates",
        }}
      />
      {kind === "firearm" && (
        <FirearmField form={form} name="scope.firearmId" firearms={firearms} />
      )}
      {kind === "dateRange" && <DateRangeFields form={form} isEmpty={isEmpty} />}
    </>
  );
};
