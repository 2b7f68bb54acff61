import { useNavigation } from "@react-navigation/native";
import { startOfYear } from "date-fns/startOfYear";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { Button, FormScrollView, ProgressPanel, RadioField, StackScreen } from "../../components";
import { useIsPro } from "../../hooks/use-is-pro";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useNow } from "../../hooks/use-now";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { useServices } from "../../hooks/use-services";
import { isScopeEmpty } from "../../services/export/export-service";
import type { ExportFormat } from "../../types/export";
import type { Firearm, Timestamp } from "../../types/records";
import { getOnlyItem } from "../../utils/collections";
import { toDateString } from "../../utils/dates";
import { exportFormSchema, type ExportFormValues } from "../../validation/export-form";

import { PrivacyFields } from "./PrivacyFields";
import { ScopeFields } from "./ScopeFields";
import { ScopePanel } from "./ScopePanel";
import { useExportRunner } from "./use-export-runner";

const FORMAT_LABELS: Record<ExportFormat, string> = { pdf: "PDF", csv: "CSV" };

const FORMAT_HINTS: Record<ExportFormat, string> = {
  pdf: "A printable report for an insurer.",
  csv: "Four spreadsheets in one zip file.",
};

const getInitialValues = (firearms: Firearm[], now: Timestamp): ExportFormValues => ({
  format: "pdf",
  scope: {
    kind: "all",
    firearmId: getOnlyItem(firearms)?.id ?? "",
    startDate: toDateString(startOfYear(now)),
    endDate: toDateString(now),
  },
  includesSerials: false,
  includesPhotos: false,
});

type Props = { firearms: Firearm[] };

export const ExportForm = ({ firearms }: Props) => {
  const navigation = useNavigation();
  const { countRecords } = useServices().exports;
  const isPro = useIsPro();
  const now = useNow();
  const form = useSchemaForm(exportFormSchema, () => getInitialValues(firearms, now));
  const [format, scope] = useWatch({ control: form.control, name: ["format", "scope"] });

  const { data: counts } = useLiveQuery(
    async (validScope) => validScope && countRecords(validScope),
    exportFormSchema.shape.scope.safeParse(scope).data,
  );
  const isEmpty = counts !== undefined && isScopeEmpty(counts);

  // The next file may go to someone else.
  const { progress, runExport } = useExportRunner(() => {
    form.setValue("includesSerials", false);
    form.setValue("includesPhotos", false);
  });
  const isRunning = progress !== null;

  const submitForm = () =>
    isPro ? form.handleSubmit(runExport)() : navigation.navigate("Upgrade", { reason: "export" });

  return (
    <StackScreen
      title="Export"
      actions={
        <>
          {progress && <ProgressPanel {...progress} />}
          <Button
            icon="share"
            label={isRunning ? "Exporting…" : `Export ${FORMAT_LABELS[format]}`}
            isDisabled={isRunning || isEmpty}
            onPress={submitForm}
            className="grow"
          />
        </>
      }
    >
      <FormScrollView>
        <ScopePanel counts={counts} />
        {/* A choice changed now would not reach the file that is being made. */}
        <View
          aria-hidden={isRunning}
          collapsable={false}
          className={`gap-4 ${isRunning ? "opacity-50" : "opacity-100"}`}
          style={{ pointerEvents: isRunning ? "none" : "auto" }}
        >
          <RadioField
            form={form}
            name="format"
            label="Format"
            labelsByValue={FORMAT_LABELS}
            hint={FORMAT_HINTS[format]}
          />
          <ScopeFields form={form} firearms={firearms} isEmpty={isEmpty} />
          <PrivacyFields
            form={form}
            photoCount={format === "pdf" ? counts?.photoCount : undefined}
          />
        </View>
      </FormScrollView>
    </StackScreen>
  );
};
