import {
  expectNoText,
  expectText,
  fill,
  openTab,
  press,
  renderApp,
} from "../../../test/support/app-driver";
import { createTestServices, saveFirearm } from "../../../test/support/test-services";

beforeEach(async () => {
  const services = await createTestServices();
  await services.entitlement.buyPro();
  await saveFirearm(services, { serial: "BKTX482" });
  await saveFirearm(services, { make: "Ruger", model: "10/22", caliber: ".22 LR", type: "rifle" });
  await saveFirearm(services, { model: "34", serial: "AAA101" });
  await saveFirearm(services, { model: "34", serial: "AAA202" });
  await renderApp(services.adapters);
  await openTab("Firearms");
});

it.each(["ruger", "1022", "22 long rifle"])("finds only the Ruger by %j", async (query) => {
  await fill("Search", query);

  await expectText("Ruger 10/22");
  expectNoText("Glock 19");
});

it("does not search serials", async () => {
  await fill("Search", "BKTX482");

  await expectText("No matches");
});

it("clears a search without matches", async () => {
  await fill("Search", "beretta");

  await press("Show all");

  await expectText("Glock 19");
});

it("shows masked serials only where two firearms share a name", async () => {
  await expectText(/••••202/);
  expectNoText(/••••482/);
});
