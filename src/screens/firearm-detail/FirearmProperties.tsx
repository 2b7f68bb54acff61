import { NotesSection, PropertyList } from "../../components";
import type { Firearm } from "../../types/records";
import { formatDate } from "../../utils/format-date";
import { formatRounds } from "../../utils/format-number";

type Props = { firearm: Firearm };

export const FirearmProperties = ({ firearm }: Props) => (
  <>
    <PropertyList
      title="Details"
      valuesByLabel={{
        Make: firearm.make,
        Model: firearm.model,
        "Also fires": firearm.additionalCalibers.join(", "),
        Acquired: firearm.acquiredOn && formatDate(firearm.acquiredOn),
        "Starting count": formatRounds(firearm.startingRounds),
      }}
    />
    <NotesSection notes={firearm.notes} />
  </>
);
