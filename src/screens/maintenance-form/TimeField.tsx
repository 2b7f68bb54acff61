import { requestDate, SelectField } from "../../components";
import type { Form } from "../../hooks/use-schema-form";
import { useServices } from "../../hooks/use-services";
import { parseDateAndTime, toTimeString } from "../../utils/dates";
import { formatDate } from "../../utils/format-date";
import type { MaintenanceFormValues, MaintenanceInput } from "../../validation/maintenance-forms";

type Props = { form: Form<MaintenanceFormValues, MaintenanceInput> };

export const TimeField = ({ form }: Props) => {
  const { clock, datePicker } = useServices().adapters;
  const toDate = (time: string) => parseDateAndTime(form.getValues("date"), time);

  const requestTime = async (time: string | null) => {
    const value = toDate(time ?? toTimeString(clock.now()));
    const date = await requestDate(datePicker, "Time", { mode: "time", value });
    return date && toTimeString(date);
  };

  return (
    <SelectField
      form={form}
      name="time"
      label="Time"
      hint="Set it if you shot later that day, so those rounds count as fired since."
      isClearable
      formatValue={(time: string | null) => time && formatDate(toDate(time).getTime(), "time")}
      requestValue={requestTime}
    />
  );
};
