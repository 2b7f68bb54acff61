import type { Form } from "../../hooks/use-schema-form";
import type { ExportFormValues } from "../../validation/export-form";

export type ExportFormProps = { form: Form<ExportFormValues, ExportFormValues> };
