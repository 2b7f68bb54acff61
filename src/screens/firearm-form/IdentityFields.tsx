import { useState } from "react";
import { Keyboard } from "react-native";

import { CaliberField, TextField } from "../../components";
import { type CartridgeShape, findCartridgeShape } from "../../domain/caliber";
import type { CatalogModel } from "../../domain/model-catalog";
import { type Form, setFieldValue } from "../../hooks/use-schema-form";
import type { FirearmType } from "../../types/records";
import type { FirearmFormValues, FirearmInput } from "../../validation/firearm-form";

import { ModelSuggestions } from "./ModelSuggestions";

/** Keeps the current caliber only when it is one of the several that `model` comes in. */
const getModelCaliber = ({ calibers }: CatalogModel, currentCaliber: string): string =>
  calibers.find((caliber) => calibers.length === 1 || caliber === currentCaliber) ?? "";

const TYPES_BY_SHAPE: Record<CartridgeShape, FirearmType> = {
  pistolCartridge: "pistol",
  rifleCartridge: "rifle",
  shotshell: "shotgun",
};

type Props = { form: Form<FirearmFormValues, FirearmInput>; isNew: boolean };

/** Make, model and caliber, with type-ahead from the model catalogue. */
export const IdentityFields = ({ form, isNew }: Props) => {
  const [searchField, setSearchField] = useState<"make" | "model" | null>(null);
  const [modelCalibers, setModelCalibers] = useState<string[]>([]);

  const applyModel = (model: CatalogModel) => {
    setFieldValue(form, "make", model.make);
    setFieldValue(form, "model", model.model);
    setFieldValue(form, "type", model.type);
    setFieldValue(form, "caliber", getModelCaliber(model, form.getValues("caliber")));
    setModelCalibers(model.calibers);
    setSearchField(null);
    Keyboard.dismiss();
  };
  // Otherwise a rifle that the catalogue lacks would be saved with the default type.
  const suggestType = (caliber: string) => {
    const shape = findCartridgeShape(caliber);
    const isTypeKnown = !isNew || modelCalibers.length > 0 || form.getFieldState("type").isDirty;
    if (shape && !isTypeKnown) {
      form.setValue("type", TYPES_BY_SHAPE[shape]);
    }
  };

  const suggestions = searchField && (
    <ModelSuggestions form={form} editedField={searchField} onSelect={applyModel} />
  );

  return (
    <>
      <TextField
        form={form}
        name="make"
        nextName="model"
        label="Make"
        placeholder="Try Glock 19 or 10/22"
        autoCapitalize="words"
        onChangeText={() => setSearchField("make")}
        footer={searchField === "make" && suggestions}
      />
      <TextField
        form={form}
        name="model"
        label="Model"
        autoCapitalize="words"
        onChangeText={() => setSearchField("model")}
        footer={searchField === "model" && suggestions}
      />
      <CaliberField
        form={form}
        name="caliber"
        onSelect={suggestType}
        suggestions={{ calibers: modelCalibers, reason: "This model comes in it" }}
      />
    </>
  );
};
