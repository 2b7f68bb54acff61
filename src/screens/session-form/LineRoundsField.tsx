import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";

import { Chip, FieldFrame, TextBox, useFieldReveal } from "../../components";
import { formatShortage } from "../../domain/inventory";
import { getStockPreview } from "../../domain/session-lines";
import { SERVICE_ERROR_TYPE } from "../../hooks/use-schema-form";
import { parseWholeNumber } from "../../utils/parse-number";

import type { LineProps } from "./line-props";
import { LineStockStatus } from "./LineStockStatus";

const ROUND_INCREMENTS = [10, 25, 50];
// A narrower input has no room for the unit.
const MIN_WIDTH_WITH_UNIT = 156;
// Beside the unit, a longer value would be clipped and read as a smaller number.
const MAX_LENGTH_WITH_UNIT = 4;

export const LineRoundsField = (props: LineProps) => {
  const { form, options, savedSession, lineIndex } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: `lines.${lineIndex}.rounds` });
  const [frameRef, revealField] = useFieldReveal();
  const [inputWidth, setInputWidth] = useState(MIN_WIDTH_WITH_UNIT);
  const isLongValue = value.length > MAX_LENGTH_WITH_UNIT;
  const hasUnit = inputWidth >= MIN_WIDTH_WITH_UNIT && !isLongValue;
  // Only the lines that draw on this line's lot render it again.
  const lotLines = useWatch({
    control: form.control,
    name: "lines",
    compute: (lines) =>
      lines.filter(({ lotId }) => lotId === lines[lineIndex]?.lotId).map((line) => ({ ...line })),
  });

  const lot = options.lots.find(({ id }) => id === lotLines[0]?.lotId);
  const preview = lot && getStockPreview(lot, savedSession?.lines ?? [], lotLines);
  // The live shortage replaces the one that blocked a save, so it clears when stock is added.
  const inputError =
    fieldState.error?.type === SERVICE_ERROR_TYPE ? undefined : fieldState.error?.message;
  const error = inputError ?? (lot && preview?.isShort ? formatShortage(lot.balance) : undefined);

  return (
    <FieldFrame
      ref={frameRef}
      label="Rounds"
      isLabelHidden
      error={error}
      hint={lotLines[0]?.lotId === null ? "These rounds won't come off your stock." : undefined}
      footer={lot && preview && <LineStockStatus {...props} lot={lot} preview={preview} />}
    >
      <View className="flex-row flex-wrap gap-2">
        <View
          className={`flex-1 ${isLongValue ? "min-w-36" : "min-w-32"}`}
          onLayout={({ nativeEvent }) => setInputWidth(nativeEvent.layout.width)}
        >
          <TextBox
            ref={ref}
            aria-label="Rounds"
            value={value}
            {...(hasUnit ? { unit: "rounds" } : { placeholder: "0" })}
            isLarge
            isInvalid={error !== undefined}
            keyboardType="number-pad"
            returnKeyType="done"
            selectTextOnFocus
            onChangeText={onChange}
            onFocus={revealField}
            onBlur={onBlur}
          />
        </View>
        {/* A chip that grows would make Yoga size this wrapping row for two lines. */}
        <View className="flex-row gap-2">
          {ROUND_INCREMENTS.map((increment) => (
            <Chip
              key={increment}
              label={`+${increment}`}
              accessibilityLabel={`Add ${increment} rounds`}
              onPress={() => onChange(String((parseWholeNumber(value) ?? 0) + increment))}
            />
          ))}
        </View>
      </View>
    </FieldFrame>
  );
};
