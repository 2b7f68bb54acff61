import { act } from "@testing-library/react-native";

import {
  expectLabel,
  expectText,
  fill,
  openTab,
  press,
  renderApp,
  setAppState,
} from "../support/app-driver";
import { createSyncedPhones, syncInOrder } from "../support/synced-phones";
import { getQuantityOnHand, saveAmmoLot } from "../support/test-services";

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

it("acceptance check 11: a lot added on one phone appears on the other, and the server holds ciphertext", async () => {
  const { server, first, second } = await createSyncedPhones();
  await renderApp(second.adapters);
  await openTab("Ammo");
  const lot = await saveAmmoLot(first, { brand: "Fiocchi" });

  await syncInOrder(first);
  await setAppState("active");

  const [vault] = server.vaults.values();
  await expectText("Fiocchi");
  expect(atob(vault.records.get(lot.id).ciphertext)).not.toContain("Fiocchi");
});

it("acceptance check 12: a session saved offline waits, and uploads once back online", async () => {
  const { first, second, lot } = await createSyncedPhones({ quantity: 500 });
  await renderApp(first.adapters);
  await expectLabel("Rounds on hand: 500");
  first.adapters.syncApi.setFault("unreachable");
  await press("Log session");
  await fill("Rounds", "150");
  await press("Save session");
  await press("Settings");
  await advanceTimers(30_000);
  await expectText("Waiting for connection");

  first.adapters.syncApi.setFault(null);
  await advanceTimers(15_000);

  await syncInOrder(second);
  expect(await getQuantityOnHand(second, lot)).toBe(350);
});
