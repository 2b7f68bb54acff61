import { expectLabel, openTab, press, renderApp } from "../../test/support/app-driver";
import { createStockedLog } from "../../test/support/stocked-log";

it("returns to Home from a screen that fails to render", async () => {
  const { services } = await createStockedLog({ totalCost: 12_500 });
  await services.settings.saveCurrency("not a currency code");
  // React logs the error that the boundary catches.
  jest.spyOn(console, "error").mockImplementation();
  await renderApp(services.adapters);
  await openTab("Ammo");

  await press("Back to Home");

  await expectLabel("Rounds on hand: 500");
});
