import { formatCount } from "../../utils/format-number";
import { AppText } from "../app-text/AppText";

type Props = { before: number; after: number };

/** Previews what saving does to a lot's quantity on hand. */
export const StockChange = ({ before, after }: Props) => (
  <AppText variant="meta" color="muted">
    On hand {formatCount(before)}
    {after !== before && (
      <>
        {" → "}
        <AppText variant="meta" color="primary">
          {formatCount(after)}
        </AppText>
      </>
    )}
  </AppText>
);
