import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { OptionRow } from "../../components";
import { FIREARM_TYPE_LABELS, getModelName } from "../../domain/firearm";
import { type CatalogModel, searchModels } from "../../domain/model-catalog";
import type { Form } from "../../hooks/use-schema-form";
import { joinDetails } from "../../utils/format-text";
import type { FirearmFormValues, FirearmInput } from "../../validation/firearm-form";

const SUGGESTION_COUNT = 4;

type Props = {
  form: Form<FirearmFormValues, FirearmInput>;
  editedField: "make" | "model";
  onSelect: (model: CatalogModel) => void;
};

export const ModelSuggestions = ({ form, editedField, onSelect }: Props) => {
  const [make, model] = useWatch({ control: form.control, name: ["make", "model"] });
  const combinedMatches = searchModels(`${make} ${model}`, SUGGESTION_COUNT);
  // The model field may still hold an earlier pick.
  const models =
    combinedMatches.length === 0 && editedField === "make"
      ? searchModels(make, SUGGESTION_COUNT)
      : combinedMatches;

  return (
    models.length > 0 && (
      <View className="border-x border-b border-divider bg-surface">
        {models.map((model) => (
          <OptionRow
            key={model.id}
            label={getModelName(model)}
            detail={joinDetails(FIREARM_TYPE_LABELS[model.type], model.calibers.join(", "))}
            onPress={() => onSelect(model)}
          />
        ))}
      </View>
    )
  );
};
