import {
  expectLabel,
  expectNoText,
  expectText,
  fill,
  press,
  renderApp,
} from "../support/app-driver";
import { createStockedLog } from "../support/stocked-log";
import { saveEvent, saveReminder } from "../support/test-services";

const createLogWithReminder = async () => {
  const log = await createStockedLog();
  await saveEvent(log.services, { firearmId: log.firearm.id, date: "2026-10-01" });
  await saveReminder(log.services, { firearmId: log.firearm.id, everyRounds: 200 });
  return log;
};

it("acceptance check 6: 210 rounds make a 200-round reminder overdue and notify", async () => {
  const { services } = await createLogWithReminder();
  await renderApp(services.adapters);

  await press("Log session");
  await fill("Rounds", "210");
  await press("Save session");

  await expectText("210 rounds logged. Cleaning is now due.");
  await expectText("Overdue");
  await expectText("210 of 200 rounds · 10 over");
  expect(services.adapters.notifications.listDelivered()).toMatchObject([
    { title: "Cleaning is due" },
  ]);
});

it("acceptance check 7: logging a cleaning clears the reminder and shows today", async () => {
  const { services, logRounds } = await createLogWithReminder();
  await logRounds(210);
  await renderApp(services.adapters);

  await press("Log Clean and lubricate for Glock 19");
  await press("Save maintenance");

  await press(/^Nothing is due/);
  await expectLabel("Last cleaned: Today");
  expectNoText("Overdue");
});
