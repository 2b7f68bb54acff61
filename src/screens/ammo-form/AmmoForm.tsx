import {
  CaliberField,
  CountField,
  DateField,
  FormScreen,
  MoneyField,
  NotesField,
  QuantityField,
  SectionHeader,
  SuggestingField,
  TextField,
} from "../../components";
import { useNow } from "../../hooks/use-now";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { useServices } from "../../hooks/use-services";
import type { AmmoFormContext } from "../../services/ammo/ammo-service";
import type { AmmoLotWithStock } from "../../types/views";
import { getOnlyItem } from "../../utils/collections";
import { toDateString } from "../../utils/dates";
import { formatPlainAmount } from "../../utils/money";
import { ammoLotFormSchema } from "../../validation/ammo-forms";

type Props = {
  title: string;
  lotId: string;
  data: AmmoFormContext;
  /** Preselected for a new lot. */
  caliber?: string;
  onSaved: (lot: AmmoLotWithStock) => void;
};

export const AmmoForm = ({ title, lotId, data, caliber, onSaved }: Props) => {
  const { lot, firstReceipt, firearmCalibers, recentBrands } = data;
  const { ammo } = useServices();
  const now = useNow();
  const form = useSchemaForm(ammoLotFormSchema, () => ({
    caliber: lot?.caliber ?? caliber ?? getOnlyItem(firearmCalibers) ?? "",
    brand: lot?.brand ?? "",
    quantity: lot ? String(firstReceipt?.delta ?? 0) : "",
    receivedOn: lot?.receivedOn ?? toDateString(now),
    load: lot?.load ?? "",
    grain: String(lot?.grain ?? ""),
    totalCost: formatPlainAmount(firstReceipt?.totalCost),
    lowStockThreshold: String(lot?.lowStockThreshold ?? ""),
    notes: lot?.notes ?? "",
  }));

  return (
    <FormScreen
      title={title}
      form={form}
      saveLabel="Save ammunition"
      onSave={(input) => ammo.saveAmmoLot(lotId, input)}
      onSaved={onSaved}
    >
      <CaliberField
        form={form}
        name="caliber"
        hint={lot ? "A correction leaves past sessions as they were logged." : undefined}
        suggestions={{ calibers: firearmCalibers, reason: "Used by your firearms" }}
      />
      <SuggestingField
        form={form}
        name="brand"
        nextName="quantity"
        label="Brand"
        suggestions={recentBrands}
      />
      <QuantityField
        form={form}
        name="quantity"
        label={lot ? "Quantity first received" : "Quantity"}

        hint={lot ? "To set what is on hand now, use Recount." : undefined}
      />
      <DateField form={form} name="receivedOn" label="Date received" />
      <SectionHeader title="Optional" className="mt-1" />
      <TextField
        form={form}
        name="load"
        nextName="grain"
        label="Product or load"
        placeholder="Such as Blazer Brass FMJ"
        autoCapitalize="words"
      />
      <CountField
        form={form}
        name="grain"
        label="Bullet weight"
        nextName="totalCost"
        unit="grains"
      />
      <MoneyField
        form={form}
        name="totalCost"
        nextName="lowStockThreshold"
        label="Price paid"
        unit={data.currency}
        hint="For the whole quantity above."
      />
      <CountField form={form} name="lowStockThreshold" label="Warn below" unit="rounds" />
      <NotesField form={form} name="notes" />
    </FormScreen>
  );
};
