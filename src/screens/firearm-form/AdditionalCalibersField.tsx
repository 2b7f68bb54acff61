import { View } from "react-native";

import {
  AppText,
  Button,
  FieldFrame,
  IconButton,
  requestCaliber,
  useSelectController,
} from "../../components";
import type { Form } from "../../hooks/use-schema-form";
import { removeDuplicates } from "../../utils/collections";
import type { FirearmFormValues, FirearmInput } from "../../validation/firearm-form";

type Props = { form: Form<FirearmFormValues, FirearmInput> };

export const AdditionalCalibersField = ({ form }: Props) => {
  const {
    frameRef,
    value: calibers,
    onChange,
    error,
  } = useSelectController(form, "additionalCalibers");

  const addCaliber = async () => {
    const caliber = await requestCaliber();
    if (caliber) {
      onChange(removeDuplicates([...calibers, caliber]));
    }
  };

  return (
    <FieldFrame
      ref={frameRef}
      label="Also fires"
      hint="Other calibers you use in it, such as with a conversion kit. Their lots are then offered in sessions."
      error={error}
    >
      <View className="flex-row flex-wrap gap-2">
        {calibers.map((caliber) => (
          <View
            key={caliber}
            className="max-w-full flex-row items-center border border-outline pl-3"
          >
            <AppText variant="input" className="shrink">
              {caliber}
            </AppText>
            <IconButton
              icon="close"
              label={`Remove ${caliber}`}
              onPress={() => onChange(calibers.filter((other) => other !== caliber))}
            />
          </View>
        ))}
        <Button variant="outlined" icon="plus" label="Add caliber" onPress={addCaliber} />
      </View>
    </FieldFrame>
  );
};
