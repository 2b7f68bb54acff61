import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";

import {
  Button,
  ButtonRow,
  InlineMessage,
  type Option,
  requestOption,
  SelectField,
} from "../../components";
import { getLotName } from "../../domain/ammo-lot";
import { getLineLotLabel, NO_TRACKED_LOT_LABEL } from "../../domain/session";
import { listCompatibleLots } from "../../domain/session-lines";
import { useOpenCreateForm } from "../../hooks/use-open-create-form";
import { setFieldValue } from "../../hooks/use-schema-form";
import type { AmmoLotWithStock } from "../../types/views";
import { formatDate } from "../../utils/format-date";
import { formatCount } from "../../utils/format-number";
import { joinDetails } from "../../utils/format-text";
import { UNSELECTED } from "../../validation/session-form";

import type { LineProps } from "./line-props";
import { usePendingRecord } from "./use-pending-record";

const toOption = (lot: AmmoLotWithStock): Option<string> => ({
  value: lot.id,
  label: getLotName(lot),
  detail: joinDetails(
    `${formatCount(lot.quantityOnHand)} on hand`,
    lot.caliber,
    formatDate(lot.receivedOn),
  ),
});

// Depleted lots come last: choosing one leads to Add stock.
const toOptions = (lots: AmmoLotWithStock[]): Option<string | null>[] => [
  ...lots.filter((lot) => lot.quantityOnHand > 0).map(toOption),
  {
    value: null,
    label: NO_TRACKED_LOT_LABEL,
    detail: "Counts the rounds, leaves your stock alone",
  },
  ...lots.filter((lot) => lot.quantityOnHand === 0).map(toOption),
];

export const LineLotField = ({ form, options, lineIndex }: LineProps) => {
  const openCreateForm = useOpenCreateForm();
  const navigation = useNavigation();
  const name = `lines.${lineIndex}.lotId` as const;
  const firearmId = useWatch({ control: form.control, name: `lines.${lineIndex}.firearmId` });
  const reserveLotId = usePendingRecord(options.lots, (lotId) => setFieldValue(form, name, lotId));

  if (firearmId === UNSELECTED) {
    return null;
  }

  const formatLot = (lotId: string | null) => {
    const lot = options.lots.find(({ id }) => id === lotId);
    return lotId === UNSELECTED
      ? null
      : getLineLotLabel({ lotId, lotName: lot ? getLotName(lot) : null });
  };

  const requestLot = (lotId: string | null) => {
    const lots = listCompatibleLots(options, firearmId);
    const caliber = options.firearms.find(({ id }) => id === firearmId)?.caliber;
    const footer = caliber !== undefined && (
      <>
        <InlineMessage
          tone="muted"
          text={`${lots.length === 0 ? `You have no ${caliber} lot. ` : ""}To use another caliber, add it under "Also fires" on the firearm.`}
        />
        <ButtonRow>
          <Button
            variant="outlined"
            label="Edit firearm"
            onPress={() => navigation.navigate("FirearmForm", { firearmId })}
            className="grow"
          />
          <Button
            variant="outlined"
            icon="plus"
            label="New lot"
            onPress={() => openCreateForm("AmmoForm", { newRecordId: reserveLotId(), caliber })}
            className="grow"
          />
        </ButtonRow>
      </>
    );
    return requestOption({
      title: "Ammunition",
      options: toOptions(lots),
      selectedValue: lotId,
      footer,
    });
  };

  return (
    <SelectField
      form={form}
      name={name}
      label="Ammunition"
      isLabelHidden
      placeholder="Choose ammunition"
      formatValue={formatLot}
      requestValue={requestLot}
    />
  );
};
