import { NotesSection, PropertyList } from "../../components";
import { formatGrain } from "../../domain/ammo-lot";
import type { AmmoLotWithStock } from "../../types/views";
import { formatDate } from "../../utils/format-date";

type Props = { lot: AmmoLotWithStock };

export const LotProperties = ({ lot }: Props) => (
  <>
    <PropertyList
      title="Details"
      valuesByLabel={{
        Brand: lot.brand,
        "Product or load": lot.load,
        "Bullet weight": formatGrain(lot.grain),
        "First received": formatDate(lot.receivedOn),
      }}
    />
    <NotesSection notes={lot.notes} />
  </>
);
