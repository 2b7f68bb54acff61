import { useFieldArray } from "react-hook-form";
import { View } from "react-native";

import { Button, Card, InlineMessage, SectionHeader } from "../../components";
import { createLineDraft } from "../../domain/session-lines";
import { blockTouchesBriefly } from "../../hooks/touch-block-store";
import { useServices } from "../../hooks/use-services";
import { getOnlyItem } from "../../utils/collections";
import { LIMITS } from "../../validation/limits";

import { type LinesProps, listSelectableFirearms } from "./line-props";
import { LineFirearmField } from "./LineFirearmField";
import { LineLotField } from "./LineLotField";
import { LineRoundsField } from "./LineRoundsField";
import { RemovedLotWarnings } from "./RemovedLotWarnings";
import { useFirearmPicker } from "./use-firearm-picker";

export const LineList = (props: LinesProps) => {
  const { clock, crypto } = useServices().adapters;
  const { fields, append, remove } = useFieldArray({ control: props.form.control, name: "lines" });

  const appendLine = (firearmId: string) => {
    const line = { ...createLineDraft(props.options, firearmId), id: crypto.createUuid() };
    append(line, { focusName: `lines.${fields.length}.rounds` });
  };
  const openFirearmPicker = useFirearmPicker(props, appendLine);

  const chooseNextFirearm = async () => {
    const onlyFirearm = getOnlyItem(listSelectableFirearms(props, clock.now()));
    if (onlyFirearm) {
      appendLine(onlyFirearm.id);
    } else {
      await openFirearmPicker(null);
    }
  };

  const removeLine = (lineIndex: number) => {
    blockTouchesBriefly();
    remove(lineIndex);
  };

  return (
    <View className="gap-2.5">
      <SectionHeader title="Firearms and rounds" className="mt-1" />
      {fields.map((field, lineIndex) => (
        <Card key={field.id} className="gap-2">
          <LineFirearmField
            {...props}
            lineIndex={lineIndex}
            onRemove={fields.length > 1 ? () => removeLine(lineIndex) : undefined}
          />
          <LineLotField {...props} lineIndex={lineIndex} />
          <LineRoundsField {...props} lineIndex={lineIndex} />
        </Card>
      ))}
      <RemovedLotWarnings {...props} />
      {fields.length < LIMITS.sessionLines ? (
        <Button
          variant="outlined"
          icon="plus"
          label="Add firearm or lot"
          onPress={chooseNextFirearm}
        />
      ) : (
        <InlineMessage
          tone="muted"
          text={`A session can have up to ${LIMITS.sessionLines} lines.`}
        />
      )}
    </View>
  );
};
