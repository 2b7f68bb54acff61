import type { AdjustmentFormContext, AdjustmentKey } from "../../services/ammo/stock-service";

export type AdjustmentFormProps = {
  title: string;
  adjustmentKey: AdjustmentKey;
  data: AdjustmentFormContext;
  onDone: (resultMessage: string) => void;
};
