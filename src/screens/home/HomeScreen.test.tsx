import { waitFor } from "@testing-library/react-native";

import {
  expectLabel,
  expectNoText,
  expectText,
  press,
  renderApp,
} from "../../../test/support/app-driver";
import { createStockedLog } from "../../../test/support/stocked-log";
import { createTestAdapters, saveReminder } from "../../../test/support/test-services";

const createLogWithReminders = async (reminderCount, rounds) => {
  const { services, firearm, logRounds } = await createStockedLog();
  for (let index = 1; index <= reminderCount; index += 1) {
    await saveReminder(services, {
      firearmId: firearm.id,
      title: `Task ${index}`,
      everyRounds: 300 + index,
    });
  }
  await logRounds(rounds);
  return services;
};

it("opens Firearm Detail from a due item", async () => {
  await renderApp((await createLogWithReminders(1, 400)).adapters);

  await press(/^Task 1/);

  await expectLabel("Total rounds: 400");
});

it("names the next reminder when nothing is due", async () => {
  await renderApp((await createLogWithReminders(2, 50)).adapters);

  await expectText("Next: Task 1, Glock 19");
});

it("lists the due items beyond the first five on their own screen", async () => {
  await renderApp((await createLogWithReminders(6, 400)).adapters);

  await press("Show all 6");

  await expectText("Task 6");
});

it("lists a lot that has fallen below its warning level", async () => {
  const { services, logRounds } = await createStockedLog({ lowStockThreshold: 100 });
  await logRounds(401);

  await renderApp(services.adapters);

  await expectText("Low stock");
});

it.each([
  [/^Import a spreadsheet/, "Choose a CSV file"],
  [/^Restore a transfer file/, "No file saved yet"],
  [/^Join a vault/, "Backup is off"],
])("leads from an empty log to %s", async (optionName, expectedText) => {
  await renderApp(createTestAdapters());
  await press("I already have a log");

  await press(optionName);

  await expectText(expectedText);
});

it("hides the notice about a missing copy once it is dismissed", async () => {
  const { services, logRounds } = await createStockedLog();
  await Promise.all(Array.from({ length: 10 }, () => logRounds(5)));
  await renderApp(services.adapters);

  await press("Dismiss");

  await waitFor(() => expectNoText("Keep a copy of your log"));
});
