import {
  expectLabel,
  expectNoText,
  expectText,
  openTab,
  press,
  renderApp,
} from "../../../test/support/app-driver";
import { createStockedLog } from "../../../test/support/stocked-log";
import { saveFirearm } from "../../../test/support/test-services";

const openDetail = async (services) => {
  await renderApp(services.adapters);
  await openTab("Firearms");
  await press(/^Glock 19/);
};

it("masks the serial until it is revealed", async () => {
  const { services, firearm } = await createStockedLog();
  await saveFirearm(services, { ...firearm, serial: "BKXY482" });
  await openDetail(services);
  await expectText("••••482");

  await press("Show serial");

  await expectText("BKXY482");
});

it("loads older sessions on request", async () => {
  const { services, logRounds } = await createStockedLog();
  for (let index = 0; index < 9; index += 1) {
    await logRounds(10, { location: `Range ${index}` });
  }
  await openDetail(services);
  await expectText("Range 1");
  expectNoText("Range 0");

  await press("Show older");

  await expectText("Range 0");
});

it("marks the firearm's session lines after it is deleted", async () => {
  const { services, logRounds } = await createStockedLog();
  await logRounds(150);
  await openDetail(services);

  await press("Delete firearm");
  await press("Delete");

  await openTab("Sessions");
  await expectLabel("Range session, Oct 15, 2026, Deleted firearm, 150 rounds");
});
