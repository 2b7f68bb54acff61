import { expectText, press, renderApp } from "../../../test/support/app-driver";
import { createStockedLog } from "../../../test/support/stocked-log";
import { saveFirearm, saveRecount, saveSession } from "../../../test/support/test-services";

const openLastSession = async (services) => {
  await renderApp(services.adapters);
  await press(/^Range session/);
};

it("shows what the ammunition cost", async () => {
  const { services, logRounds } = await createStockedLog({ totalCost: 15_000 });
  await logRounds(150);

  await openLastSession(services);

  await expectText("$45.00");
});

it("says that deleting returns only the tracked rounds to stock", async () => {
  const { services, firearm, lot } = await createStockedLog();
  await saveSession(services, {
    lines: [
      { firearmId: firearm.id, lotId: lot.id, rounds: 100 },
      { firearmId: firearm.id, rounds: 50 },
    ],
  });
  await openLastSession(services);

  await press("Delete session");

  await expectText(/go down by 150 rounds, and your stock goes up by 100 rounds/);
});

it("warns before deleting a session that precedes a recount", async () => {
  const { services, lot, logRounds } = await createStockedLog();
  await logRounds(150);
  await saveRecount(services, lot.id, { quantity: 340 });
  await openLastSession(services);

  await press("Delete session");

  await expectText(/You have recounted since/);
});

it("says that a repeat leaves out a deleted firearm", async () => {
  const { services, firearm, logRounds } = await createStockedLog();
  await logRounds(150);
  await saveFirearm(services, { model: "17" });
  await services.firearms.deleteFirearm(firearm.id);
  await openLastSession(services);

  await press("Repeat this session");

  await expectText("Firearms that you no longer own are left out.");
});
