import { screen, waitFor } from "@testing-library/react-native";

import {
  expectLabel,
  expectText,
  fill,
  openTab,
  press,
  renderApp,
  setAppState,
} from "../../test/support/app-driver";
import { createStockedLog } from "../../test/support/stocked-log";
import { createSyncedPhones } from "../../test/support/synced-phones";
import { createTestAdapters } from "../../test/support/test-services";

it("opens after Retry when a migration failed", async () => {
  const adapters = createTestAdapters();
  adapters.database.failNext("CREATE TABLE");
  await renderApp(adapters);
  await expectText("Couldn't open your log");

  await press("Retry");

  await expectText("Add your first firearm");
});

it("loads a screen after Retry when its query failed", async () => {
  const { services } = await createStockedLog();
  await renderApp(services.adapters);
  await expectLabel("Rounds on hand: 500");
  services.adapters.database.failNext("FROM ammoLots");
  await openTab("Ammo");

  await press("Retry");

  await expectText("Federal");
});

it("shows the same counts after a restart", async () => {
  const { services } = await createStockedLog({ quantity: 500 });
  await renderApp(services.adapters);
  await press("Log session");
  await fill("Rounds", "150");
  await press("Save session");
  await screen.unmount();

  await renderApp(services.adapters);

  await expectLabel("Rounds on hand: 350");
});

it("uploads a new session at once when the app goes to the background", async () => {
  const { first } = await createSyncedPhones();
  await renderApp(first.adapters);
  await press("Log session");
  await fill("Rounds", "150");
  await press("Save session");
  await expectText("150 rounds logged.");

  await setAppState("background");

  await waitFor(async () => expect((await first.sync.loadSyncSummary()).pendingCount).toBe(0));
});
