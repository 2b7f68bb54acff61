import { View } from "react-native";

import { AppText, Card, SectionHeader, ToggleRow } from "../../components";
import { DATE_ORDERS, type DateOrder } from "../../services/import/date-cells";
import type { DateQuestion } from "../../services/import/file-conventions";
import type { ImportSettings } from "../../services/import/import-settings";
import { formatDate } from "../../utils/format-date";

const ORDER_LABELS: Record<DateOrder, string> = {
  monthFirst: "Month first",
  dayFirst: "Day first",
};

type Props = {
  question: DateQuestion;
  settings: ImportSettings;
  onChange: (settings: ImportSettings) => void;
};

export const DateOrderQuestion = ({ question, settings, onChange }: Props) => (
  <View role="radiogroup" aria-label="Date order">
    <SectionHeader title="Day or month first?" />
    <AppText className="mb-1">
      {`Which date is "${question.text}"? Your answer applies to every date like it in this file.`}
    </AppText>
    {DATE_ORDERS.map((dateOrder) => (
      <Card key={dateOrder} className="mt-2.5">
        <ToggleRow
          role="radio"
          label={formatDate(question.readings[dateOrder])}
          detail={ORDER_LABELS[dateOrder]}
          isOn={settings.dateOrder === dateOrder}
          onChange={() => onChange({ ...settings, dateOrder })}
        />
      </Card>
    ))}
  </View>
);
