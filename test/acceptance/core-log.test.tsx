import {
  expectLabel,
  expectNoText,
  expectText,
  fill,
  openTab,
  press,
  renderApp,
} from "../support/app-driver";
import { createStockedLog } from "../support/stocked-log";
import {
  createTestAdapters,
  createTestServices,
  getQuantityOnHand,
} from "../support/test-services";

const expectCountsOnScreen = async ({ onHand, totalRounds }) => {
  await openTab("Ammo");
  await press(/^Federal/);
  await expectLabel(`On hand: ${onHand}`);
  await press("Back");
  await openTab("Firearms");
  await press(/^Glock 19/);
  await expectLabel(`Total rounds: ${totalRounds}`);
  await press("Back");
};

it("acceptance check 1: a fresh install shows empty states, no sign-in and makes no request", async () => {
  const fetchSpy = jest.spyOn(globalThis, "fetch");

  const adapters = createTestAdapters();

  await renderApp(adapters);

  await expectText("Add your first firearm");
  await expectLabel("Add ammunition");
  expectNoText(/sign in|log in/i);
  expect(fetchSpy).not.toHaveBeenCalled();
  expect(adapters.syncApi.getCallCount()).toBe(0);
});

it("acceptance check 2: a firearm with only a make is not saved", async () => {
  const services = await createTestServices();
  await renderApp(services.adapters);

  await press("Add firearm");
  await fill("Make", "Glock");
  await press("Save firearm");

  await expectText("Model is required");
  await expectText("Caliber is required");
  expect((await services.home.loadHome()).firearmCount).toBe(0);
});

it("acceptance check 3: a session of 150 rounds updates the lot, the firearm and Ammo Detail", async () => {
  const { services } = await createStockedLog({ quantity: 500 });
  await renderApp(services.adapters);

  await press("Log session");
  await fill("Location", "Oak Ridge");
  await fill("Rounds", "150");
  await press("Save session");

  await expectText("150 rounds logged.");
  await expectCountsOnScreen({ onHand: 350, totalRounds: 150 });
  await openTab("Ammo");
  await press(/^Federal/);
  await expectLabel("Oak Ridge, Oct 15, 2026, Glock 19, 150 rounds");
});

it("acceptance check 4: editing and then deleting a session recomputes both counts", async () => {
  const { services, logRounds } = await createStockedLog({ quantity: 500 });
  await logRounds(150);
  await renderApp(services.adapters);

  await press(/^Range session/);
  await press("Edit");
  await fill("Rounds", "100");
  await press("Save session");
  await expectLabel("Rounds fired: 100");
  await press("Back");
  await expectCountsOnScreen({ onHand: 400, totalRounds: 100 });

  await openTab("Sessions");
  await press(/^Range session/);
  await press("Delete session");
  await press("Delete");
  await expectCountsOnScreen({ onHand: 500, totalRounds: 0 });
});

it("acceptance check 5: 60 rounds from a lot of 50 are blocked", async () => {
  const { services, lot } = await createStockedLog({ quantity: 50 });
  await renderApp(services.adapters);

  await press("Log session");
  await fill("Rounds", "60");
  await press("Save session");

  await expectText("Only 50 rounds on hand in this lot");
  expect(await getQuantityOnHand(services, lot)).toBe(50);
});
