import { screen } from "@testing-library/react-native";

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
import {
  saveAmmoLot,
  saveFirearm,
  saveRecount,
  saveSession,
} from "../../../test/support/test-services";

it("repeats the last session in two taps", async () => {
  const { services, logRounds } = await createStockedLog({ quantity: 500 });
  await logRounds(150);
  await renderApp(services.adapters);

  await press("Repeat last");
  await press("Save session");

  await expectLabel("Rounds on hand: 200");
});

it("previews an edit without deducting the saved rounds twice", async () => {
  const { services, logRounds } = await createStockedLog({ quantity: 1_000 });
  await logRounds(120);
  await renderApp(services.adapters);
  await press(/^Range session/);

  await press("Edit");

  await expectText("On hand 1,000 → 880");
});

it("adds up the round chips", async () => {
  await openSessionForm((await createStockedLog({ quantity: 500 })).services.adapters);

  await press("Add 50 rounds");
  await press("Add 25 rounds");

  await expectText("On hand 500 → 425");
});

it("preselects the lot last used with the firearm", async () => {
  const { services, logRounds } = await createStockedLog({ brand: "Federal" });
  await saveAmmoLot(services, { brand: "CCI", receivedOn: "2026-01-01" });
  await logRounds(10);

  await openSessionForm(services.adapters);

  await expectLabel("Ammunition: Federal");
});

it("asks for a lot when several fit and none was used yet", async () => {
  const { services } = await createStockedLog();
  await saveAmmoLot(services, { brand: "CCI" });
  await openSessionForm(services.adapters);
  await fill("Rounds", "10");

  await press("Save session");

  await expectText("Choose ammunition, or no tracked lot");
});

it("keeps the form while stock is added from a blocked line", async () => {
  await openSessionForm((await createStockedLog({ quantity: 50 })).services.adapters);
  await fill("Rounds", "60");
  await press("Save session");

  await press("Add stock");
  await fill("Quantity", "100");
  await press("Save receipt");

  await expectText("On hand 150 → 90");
  expectNoText(/^Only/);
});

it("selects a lot that was created from the line", async () => {
  await openSessionForm((await createStockedLog()).services.adapters);
  await press(/^Ammunition/);

  await press("New lot");
  await fill("Brand", "Speer");
  await fill("Quantity", "100");
  await press("Save ammunition");

  await expectLabel("Ammunition: Speer");
});

it("keeps the other line's values when a line is removed", async () => {
  await openSessionForm((await createStockedLog({ quantity: 500 })).services.adapters);
  await fill("Rounds", "30");
  await press("Add firearm or lot");

  await press("Remove line 2");

  await expectText("On hand 500 → 470");
});

it("explains Also fires instead of offering a lot of another caliber", async () => {
  const { services, firearm } = await createStockedLog({ caliber: ".38 Special" });
  await saveFirearm(services, { ...firearm, caliber: ".357 Magnum" });
  await openSessionForm(services.adapters);

  await press(/^Ammunition/);

  await expectText(/You have no \.357 Magnum lot.*Also fires/);
  expectNoText("Federal");
});

it("offers no tracked lot for a session dated before a recount", async () => {
  const { services, lot } = await createStockedLog({ quantity: 500 });
  await saveRecount(services, lot.id, { quantity: 350 });
  await openSessionForm(services.adapters);
  await fill("Rounds", "150");

  await pickDate(/^Date and time/, "2026-10-14 10:00");

  await expectText(/The recount may already include these rounds/);
  await expectLabel("Use no tracked lot");
});

it("keeps the input when the disk is full", async () => {
  const { services } = await createStockedLog();
  await openSessionForm(services.adapters);
  await fill("Rounds", "150");
  services.adapters.database.failNext("COMMIT", "database or disk is full");

  await press("Save session");

  await expectText("This phone is out of storage. Free some space and try again.");
  expect(screen.getByLabelText("Rounds")).toHaveDisplayValue("150");
});

it("deducts once when a failed save is retried", async () => {
  const { services } = await createStockedLog({ quantity: 500 });
  await openSessionForm(services.adapters);
  await fill("Rounds", "150");
  services.adapters.database.failNext("INSERT INTO ammoAdjustments");
  await press("Save session");

  await press("Save session");

  await expectLabel("Rounds on hand: 350");
});

it("does not swap an emptied lot for another when a session is repeated", async () => {
  const { services, logRounds } = await createStockedLog({ brand: "Federal", quantity: 100 });
  await saveAmmoLot(services, { brand: "Hornady" });
  await logRounds(100);
  await renderApp(services.adapters);

  await press("Repeat last");

  await expectLabel("Ammunition: Federal");
  await expectText("Only 0 rounds on hand in this lot");
});

it("previews each remaining line's own lot after the first line is removed", async () => {
  const { services, firearm } = await createStockedLog();
  const lots = await Promise.all(
    [100, 200, 300].map((quantity) => saveAmmoLot(services, { quantity })),
  );
  await saveSession(services, {
    lines: lots.map((lot) => ({ firearmId: firearm.id, lotId: lot.id, rounds: 10 })),
  });
  await renderApp(services.adapters);
  await press("Repeat last");

  await press("Remove line 1");

  await expectText("On hand 190 → 180");
  await expectText("On hand 290 → 280");
});

it("warns when the session is dated before the lot was received", async () => {
  await openSessionForm((await createStockedLog({ receivedOn: "2026-10-01" })).services.adapters);
  await fill("Rounds", "50");

  await pickDate(/^Date and time/, "2026-09-20 10:00");

  await expectText("You received this lot on Oct 1, 2026, after this session.");
});
