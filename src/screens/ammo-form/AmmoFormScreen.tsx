import { FallbackScreen } from "../../components";
import { showToast } from "../../hooks/toast-store";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useRecordId } from "../../hooks/use-record-id";
import { useServices } from "../../hooks/use-services";
import type { StackProps } from "../../types/navigation";
import type { AmmoLotWithStock } from "../../types/views";
import { formatRounds } from "../../utils/format-number";

import { AmmoForm } from "./AmmoForm";

export const AmmoFormScreen = ({ navigation, route: { params } }: StackProps<"AmmoForm">) => {
  const givenId = params.lotId ?? params.newRecordId;
  const lotId = useRecordId(givenId);
  const { status, data } = useLiveQuery(useServices().ammo.loadAmmoForm, lotId);
  const title = params.lotId ? "Edit ammunition" : "Add ammunition";

  if (!data) {
    return <FallbackScreen title={title} status={status} />;
  }

  const leaveForm = (lot: AmmoLotWithStock) => {
    showToast(
      `Lot ${params.lotId ? "saved" : "added"}. ${formatRounds(lot.quantityOnHand)} on hand.`,
    );
    if (givenId) {
      navigation.goBack();
    } else {
      navigation.replace("AmmoDetail", { lotId });
    }
  };

  return (
    <AmmoForm
      title={title}
      lotId={lotId}
      data={data}
      caliber={params.caliber}
      onSaved={leaveForm}
    />
  );
};
