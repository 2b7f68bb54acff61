import {
  expectLabel,
  expectNoText,
  expectText,
  fill,
  openSessionForm,
  pickDate,
  press,
  renderApp,
} from "../../../test/support/app-driver";
import { createStockedLog } from "../../../test/support/stocked-log";
import { saveFirearm, saveRecount, saveSession } from "../../../test/support/test-services";

const createLogWithSoldFirearm = async () => {
  const { services } = await createStockedLog();
  const { id } = await saveFirearm(services, { model: "17" });
  await services.firearms.saveDisposition(id, {
    disposition: "sold",
    dispositionOn: "2026-10-10",
    dispositionNote: "",
  });
  return services;
};

it("does not offer a sold firearm for a session today", async () => {
  await openSessionForm((await createLogWithSoldFirearm()).adapters);

  await press(/^Firearm: /);

  expectNoText("Glock 17");
});

it("offers a sold firearm for a session before the sale", async () => {
  await openSessionForm((await createLogWithSoldFirearm()).adapters);
  await pickDate(/^Date and time/, "2026-10-03 10:00");

  await press(/^Firearm: /);

  await expectText("Glock 17");
});

it("adds a line for a firearm that is created from the picker", async () => {
  const { services } = await createStockedLog();
  await saveFirearm(services, { model: "17" });
  await openSessionForm(services.adapters);
  await press("Add firearm or lot");
  await press("New firearm");
  await fill("Make", "glock 26");
  await press(/^Glock 26, /);

  await press("Save firearm");

  await expectLabel("Firearm: Glock 26");
});

it("says that a repeated untracked line leaves the stock alone", async () => {
  const { services, firearm } = await createStockedLog();
  await saveSession(services, { lines: [{ firearmId: firearm.id, rounds: 50 }] });
  await renderApp(services.adapters);

  await press("Repeat last");

  await expectText("These rounds won't come off your stock.");
});

it("warns when an edit returns rounds to a lot that was recounted since", async () => {
  const { services, lot, logRounds } = await createStockedLog();
  await logRounds(200);
  await saveRecount(services, lot.id, { quantity: 300 });
  await renderApp(services.adapters);
  await press(/^Range session/);
  await press("Edit");
  await press(/^Ammunition: /);

  await press(/^No tracked lot/);

  await expectText(/^Federal gets its rounds back, but you recounted it on Oct 15, 2026/);
});
