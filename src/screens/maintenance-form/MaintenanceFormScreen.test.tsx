import { screen, waitFor } from "@testing-library/react-native";

import {
  expectLabel,
  expectNoText,
  expectText,
  fill,
  openFirearmDetail,
  openTab,
  pickDate,
  press,
  renderApp,
} from "../../../test/support/app-driver";
import { createStockedLog } from "../../../test/support/stocked-log";
import { saveEvent, saveReminder } from "../../../test/support/test-services";

const SPRING_REMINDER = { title: "New spring", kind: "partReplacement", part: "Recoil spring" };

/** Each reminder is 10 rounds overdue. */
const createOverdueLog = async (...reminders) => {
  const log = await createStockedLog();
  for (const fields of reminders) {
    await saveReminder(log.services, { firearmId: log.firearm.id, everyRounds: 200, ...fields });
  }
  await log.logRounds(210);
  return log;
};

it("logs a due part replacement in two taps", async () => {
  await renderApp((await createOverdueLog(SPRING_REMINDER)).services.adapters);

  await press("Log New spring for Glock 19");
  await press("Save maintenance");

  await expectText("Nothing is due");
});

it("does not reset a reminder that is unticked", async () => {
  const { services } = await createOverdueLog({ title: "Quick clean" }, { title: "Deep clean" });
  await renderApp(services.adapters);
  await press("Log Quick clean for Glock 19");
  await press("Deep clean", "checkbox");

  await press("Save maintenance");

  await waitFor(() => expectNoText("Quick clean"));
  await expectLabel("Log Deep clean for Glock 19");
});

it("offers the parts that the firearm's reminders name", async () => {
  await openFirearmDetail((await createOverdueLog(SPRING_REMINDER)).services.adapters);
  await press("Log maintenance");
  await press("Part replacement", "radio");

  await press("Recoil spring");

  expect(screen.getByLabelText("Part name")).toHaveDisplayValue("Recoil spring");
});

it("refuses a time that is still ahead", async () => {
  await openFirearmDetail((await createStockedLog()).services.adapters);
  await press("Log maintenance");
  await pickDate(/^Time/, "18:00");

  await press("Save maintenance");

  await expectText("The time can't be in the future");
});

it("makes a reminder overdue again when its cleaning is deleted", async () => {
  const { services, firearm } = await createOverdueLog({});
  await saveEvent(services, { firearmId: firearm.id });
  await openFirearmDetail(services.adapters);
  await openTab("Maintenance");
  await press(/^Cleaning, /);
  await press("Delete entry");

  await press("Delete");

  await expectText("Overdue");
});

it("says when a part name matches no reminder", async () => {
  await renderApp((await createOverdueLog(SPRING_REMINDER)).services.adapters);
  await press("Log New spring for Glock 19");

  await fill("Part name", "Recoil spring assembly");

  await expectText("This resets no reminder. Yours are for: Recoil spring.");
});
