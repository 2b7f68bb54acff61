import { NotesSection, PropertyList } from "../../components";
import type { Firearm } from "../../types/records";
import { formatDate } from "../../utils/format-date";
import { formatRounds } from "../../utils/format-number";
import { formatMoney } from "../../utils/money";

type Props = { firearm: Firearm; currency: string };

export const FirearmProperties = ({ firearm, currency }: Props) => (
  <>
    <PropertyList
      title="Details"
      valuesByLabel={{
        Make: firearm.make,
        Model: firearm.model,
        "Also fires": firearm.additionalCalibers.join(", "),
        Acquired: firearm.acquiredOn && formatDate(firearm.acquiredOn),
        "Starting count": formatRounds(firearm.startingRounds),
        "Purchase price":
          firearm.purchasePrice === null ? null : formatMoney(firearm.purchasePrice, currency),
        "Current value":
          firearm.currentValue === null ? null : formatMoney(firearm.currentValue, currency),
      }}
    />
    <NotesSection notes={firearm.notes} />
  </>
);
