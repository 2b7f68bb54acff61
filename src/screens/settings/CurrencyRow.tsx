import { LinkRow, requestOption } from "../../components";
import { CURRENCY_NAMES } from "../../domain/currencies";
import { runAction } from "../../hooks/run-action";
import { showToast } from "../../hooks/toast-store";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useServices } from "../../hooks/use-services";

export const CurrencyRow = () => {
  const { settings } = useServices();
  const { data: currency } = useLiveQuery(settings.loadCurrency);

  const selectCurrency = async () => {
    const selectedCurrency = await requestOption({
      title: "Currency",
      options: Object.entries(CURRENCY_NAMES).map(([code, name]) => ({
        value: code,
        label: name,
        detail: code,
      })),
      selectedValue: currency,
    });
    if (selectedCurrency && selectedCurrency !== currency) {
      await settings.saveCurrency(selectedCurrency);
      showToast(`Amounts now show in ${selectedCurrency}. They were not converted.`);
    }
  };

  return (
    <LinkRow
      label="Currency"
      detail={currency && (CURRENCY_NAMES[currency] ?? currency)}
      onPress={() => runAction(selectCurrency)}
    />
  );
};
