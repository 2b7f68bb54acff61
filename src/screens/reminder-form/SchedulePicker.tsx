import { useState } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { Card, ScheduleDisclaimer, ScheduleOption, ToggleRow } from "../../components";
import type { CatalogSchedule } from "../../domain/schedule-catalog";
import { type Form, setFieldValue } from "../../hooks/use-schema-form";
import type { ReminderFormValues, ReminderInput } from "../../validation/maintenance-forms";

import { SCHEDULE_FIELDS, toScheduleValues } from "./schedule-values";

type Props = { form: Form<ReminderFormValues, ReminderInput>; suggestions: CatalogSchedule[] };

export const SchedulePicker = ({ form, suggestions }: Props) => {
  const catalogId = useWatch({ control: form.control, name: "catalogId" });
  const [customValues, setCustomValues] = useState(toScheduleValues);

  const applySchedule = (schedule?: CatalogSchedule) => {
    const nextCatalogId = schedule?.id ?? null;
    if (nextCatalogId === catalogId) {
      return;
    }
    if (catalogId === null) {
      setCustomValues(form.getValues());
    }
    const values = schedule ? toScheduleValues(schedule) : customValues;
    form.clearErrors();
    setFieldValue(form, "catalogId", nextCatalogId);
    SCHEDULE_FIELDS.forEach((name) => setFieldValue(form, name, values[name]));
  };

  return (
    suggestions.length > 0 && (
      <Card className="gap-1">
        <ScheduleDisclaimer />
        <View role="radiogroup" aria-label="Schedule">
          {suggestions.map((schedule) => (
            <ScheduleOption
              key={schedule.id}
              role="radio"
              schedule={schedule}
              showsReason={schedule.id === catalogId}
              isOn={schedule.id === catalogId}
              onChange={() => applySchedule(schedule)}
            />
          ))}
          <ToggleRow
            role="radio"
            label="Custom schedule"
            isOn={catalogId === null}
            onChange={() => applySchedule()}
          />
        </View>
      </Card>
    )
  );
};
