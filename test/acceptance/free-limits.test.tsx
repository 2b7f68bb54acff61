import { expectText, openTab, press, renderApp } from "../support/app-driver";
import { createTestServices, saveFirearm } from "../support/test-services";

it("acceptance check 8: adding a fourth firearm on the free plan opens Upgrade", async () => {
  const services = await createTestServices();
  for (const model of ["17", "19", "26"]) {
    await saveFirearm(services, { model });
  }
  await renderApp(services.adapters);
  await openTab("Firearms");

  await press("Add firearm");

  await expectText("Upgrade");
  await expectText("The free plan holds up to 3 firearms.");
});
