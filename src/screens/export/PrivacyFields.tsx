import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { InlineMessage, SectionHeader, ToggleField } from "../../components";
import { formatQuantity } from "../../utils/format-number";

import type { ExportFormProps } from "./export-form-props";

type Props = ExportFormProps & {
  /** Photos are offered only when there are some to include. */
  photoCount?: number;
};

export const PrivacyFields = ({ form, photoCount = 0 }: Props) => {
  const includesSerials = useWatch({ control: form.control, name: "includesSerials" });

  return (
    <View className="gap-1">
      <SectionHeader title="Private details" className="" />
      <ToggleField
        form={form}
        name="includesSerials"
        role="checkbox"
        label="Include serial numbers"
        detail="Unless ticked, they are also removed from names and notes."
      />
      {photoCount > 0 && (
        <ToggleField
          form={form}
          name="includesPhotos"
          role="checkbox"
          label="Include firearm photos"
          detail={`${formatQuantity(photoCount, "photo")}. A photo can show a serial.`}
        />
      )}
      <InlineMessage
        tone={includesSerials ? "warning" : "muted"}
        text={`The file isn't encrypted. Anyone who gets it can read ${includesSerials ? "your serial numbers" : "it"}.`}
      />
    </View>
  );
};
