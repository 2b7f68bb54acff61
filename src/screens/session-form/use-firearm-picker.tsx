import { Button, requestFirearm } from "../../components";
import { useOpenCreateForm } from "../../hooks/use-open-create-form";
import { useServices } from "../../hooks/use-services";

import { type LinesProps, listSelectableFirearms } from "./line-props";
import { usePendingRecord } from "./use-pending-record";

/** Returns the function that opens the picker. `onSelect` also gets a firearm created from it. */
export const useFirearmPicker = (
  props: LinesProps,
  onSelect: (firearmId: string) => void,
): ((selectedId: string | null) => Promise<void>) => {
  const { clock } = useServices().adapters;
  const openCreateForm = useOpenCreateForm();
  const reserveFirearmId = usePendingRecord(props.options.firearms, onSelect);

  return async (selectedId) => {
    const firearmId = await requestFirearm(
      listSelectableFirearms(props, clock.now()),
      selectedId,
      <Button
        variant="outlined"
        icon="plus"
        label="New firearm"
        onPress={() => openCreateForm("FirearmForm", { newRecordId: reserveFirearmId() })}
      />,
    );
    if (firearmId && firearmId !== selectedId) {
      onSelect(firearmId);
    }
  };
};
