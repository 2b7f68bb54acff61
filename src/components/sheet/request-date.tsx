import { type ComponentType, useState } from "react";
import { ScrollView, View } from "react-native";

import { openOverlay } from "../../hooks/overlay-store";
import type {
  DatePickerAdapter,
  DatePickerRequest,
  InlineDatePickerProps,
} from "../../types/adapters";
import { Button } from "../button/Button";

import { Sheet } from "./Sheet";

type Props = {
  title: string;
  request: DatePickerRequest;
  Picker: ComponentType<InlineDatePickerProps>;
  onDone: (date: Date) => void;
};

const DateSheet = ({ title, request, Picker, onDone }: Props) => {
  const [date, setDate] = useState(request.value);

  return (
    <Sheet title={title}>
      <ScrollView contentContainerClassName="items-center" keyboardShouldPersistTaps="handled">
        <Picker {...request} value={date} onChange={setDate} />
      </ScrollView>
      <View className="px-4 py-2.5">
        <Button label="Done" onPress={() => onDone(date)} />
      </View>
    </Sheet>
  );
};

/** Resolves with undefined when the picker is dismissed. */
export const requestDate = async (
  adapter: DatePickerAdapter,
  title: string,
  request: DatePickerRequest,
): Promise<Date | undefined> =>
  adapter.presentation === "dialog"
    ? ((await adapter.pickDate(request)) ?? undefined)
    : openOverlay<Date>((close) => (
        <DateSheet title={title} request={request} Picker={adapter.Picker} onDone={close} />
      ));
