import { FallbackScreen } from "../../components";
import { useLeaveWithToast } from "../../hooks/use-leave-with-toast";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useRecordId } from "../../hooks/use-record-id";
import { useServices } from "../../hooks/use-services";
import type { StackProps } from "../../types/navigation";

import { ReceiptForm } from "./ReceiptForm";
import { RecountForm } from "./RecountForm";

const FORMS = {
  ReceiptForm: { Form: ReceiptForm, addTitle: "Receive more", editTitle: "Edit receipt" },
  RecountForm: { Form: RecountForm, addTitle: "Recount", editTitle: "Edit recount" },
};

export const StockAdjustmentScreen = ({ route }: StackProps<"ReceiptForm" | "RecountForm">) => {
  const leaveWithToast = useLeaveWithToast();
  const { lotId, adjustmentId } = route.params;
  const adjustmentKey = { lotId, adjustmentId: useRecordId(adjustmentId) };
  const { status, data } = useLiveQuery(useServices().stock.loadAdjustmentForm, adjustmentKey);
  const { Form, addTitle, editTitle } = FORMS[route.name];
  const title = adjustmentId ? editTitle : addTitle;

  if (!data) {
    return <FallbackScreen title={title} status={status} />;
  }

  return <Form title={title} adjustmentKey={adjustmentKey} data={data} onDone={leaveWithToast} />;
};
