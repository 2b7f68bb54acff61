import { useFieldArray } from "react-hook-form";
import { View } from "react-native";

import { Button, Card, InlineMessage, requestFirearm, SectionHeader } from "../../components";
import { createLineDraft } from "../../domain/session-lines";
import { blockTouchesBriefly } from "../../hooks/touch-block-store";
import { useServices } from "../../hooks/use-services";
import { getOnlyItem } from "../../utils/collections";
import { LIMITS } from "../../validation/limits";

import { type LinesProps, listSelectableFirearms } from "./line-props";
import { LineFirearmField } from "./LineFirearmField";
import { LineLotField } from "./LineLotField";
import { LineRoundsField } from "./LineRoundsField";

export const LineList = (props: LinesProps) => {
  const { crypto } = useServices().adapters;
  const { fields, append, remove } = useFieldArray({ control: props.form.control, name: "lines" });

  const appendLine = async () => {
    const firearms = listSelectableFirearms(props);
    const firearmId = getOnlyItem(firearms)?.id ?? (await requestFirearm(firearms, null));
    if (firearmId) {
      const line = { ...createLineDraft(props.options, firearmId), id: crypto.createUuid() };
      append(line, { focusName: `lines.${fields.length}.rounds` });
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
      {fields.length < LIMITS.sessionLines ? (
        <Button variant="outlined" icon="plus" label="Add firearm or lot" onPress={appendLine} />
      ) : (
        <InlineMessage
          tone="muted"
          text={`A session can have up to ${LIMITS.sessionLines} lines.`}
        />
      )}
    </View>
  );
};
