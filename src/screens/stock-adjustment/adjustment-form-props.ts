import type { AdjustmentFormData, AdjustmentKey } from "../../services/ammo/stock-service";

export type AdjustmentFormProps = {
  title: string;
  adjustmentKey: AdjustmentKey;
  data: AdjustmentFormData;
  onDone: (resultMessage: string) => void;
};
