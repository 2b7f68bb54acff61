import { Pressable, View } from "react-native";

import { AppText, FieldFrame, Icon, IconButton, useSelectController } from "../../components";
import { getFirearmName } from "../../domain/firearm";
import { DELETED_FIREARM_LABEL } from "../../domain/session";
import { getDefaultLotId, isCompatibleLot } from "../../domain/session-lines";
import { setFieldValue } from "../../hooks/use-schema-form";
import { UNSELECTED } from "../../validation/session-form";

import { type LineProps } from "./line-props";
import { useFirearmPicker } from "./use-firearm-picker";

const getFirearmLabel = ({ options }: LineProps, firearmId: string): string => {
  if (firearmId === UNSELECTED) {
    return "Choose firearm";
  }
  const firearm = options.firearms.find(({ id }) => id === firearmId);
  return firearm ? getFirearmName(firearm) : DELETED_FIREARM_LABEL;
};

type Props = LineProps & { onRemove?: () => void };

export const LineFirearmField = ({ onRemove, ...props }: Props) => {
  const { form, options, lineIndex } = props;
  const {
    frameRef,
    value: firearmId,
    onChange,
    error,
  } = useSelectController(form, `lines.${lineIndex}.firearmId`);
  const label = getFirearmLabel(props, firearmId);

  const applyFirearm = (nextFirearmId: string) => {
    onChange(nextFirearmId);
    const lotId = form.getValues(`lines.${lineIndex}.lotId`);
    // In a new session, "no tracked lot" may only mean that the previous firearm had none.
    const keepsLot =
      lotId === null ? props.savedSession !== null : isCompatibleLot(options, nextFirearmId, lotId);
    if (!keepsLot) {
      setFieldValue(form, `lines.${lineIndex}.lotId`, getDefaultLotId(options, nextFirearmId));
    }
  };
  const openFirearmPicker = useFirearmPicker(props, applyFirearm);

  return (
    <FieldFrame ref={frameRef} label="Firearm" isLabelHidden error={error}>
      <View className="-mx-3.5 -mb-2 -mt-3 flex-row items-center">
        <Pressable
          role="button"
          aria-label={`Firearm: ${label}`}
          onPress={() => openFirearmPicker(firearmId)}
          className="min-h-12 flex-1 flex-row items-center gap-2 px-3.5 py-1.5 active:bg-divider"
        >
          <AppText
            variant="name"
            color={firearmId === UNSELECTED ? "primary" : "foreground"}
            numberOfLines={2}
            className="shrink"
          >
            {label}
          </AppText>
          <Icon name="expand" size={18} />
        </Pressable>
        {onRemove && (
          <IconButton
            icon="close"
            label={`Remove line ${lineIndex + 1}`}
            size={18}
            onPress={onRemove}
          />
        )}
      </View>
    </FieldFrame>
  );
};
