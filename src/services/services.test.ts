import { createStockedLog } from "../../test/support/stocked-log";
import {
  createDraftPhoto,
  createTestAdapters,
  listPhotoFiles,
  saveReminder,
} from "../../test/support/test-services";

import { startServices } from "./services";

it("clears the secrets of an earlier install when there is no database", async () => {
  const adapters = createTestAdapters();
  await adapters.secureStore.setItem("vault", "{}");

  await startServices(adapters);

  expect(await adapters.secureStore.getItem("vault")).toBeNull();
});

describe("deleteAllData", () => {
  let services;

  beforeEach(async () => {
    const log = await createStockedLog();
    services = log.services;
    await services.entitlement.buyPro();
    await log.logRounds(50, { photos: [await createDraftPhoto(services)] });
    await saveReminder(services, { firearmId: log.firearm.id, everyDays: 30 });
    await services.notifications.reconcileSchedule();
    await services.adapters.files.writeFile("temporary/report.pdf", new Uint8Array(1));
    await services.adapters.secureStore.setItem("databaseKey", "key");

    await services.deleteAllData();
  });

  it("removes the records", async () => {
    const { home } = await startServices(services.adapters);

    expect(await home.loadHome()).toMatchObject({ firearmCount: 0, lotCount: 0, sessionCount: 0 });
  });

  it("removes photos and temporary files", async () => {
    expect(await listPhotoFiles(services)).toEqual([]);
    expect(await services.adapters.files.listFiles("temporary")).toEqual([]);
  });

  it("cancels notifications", () => {
    expect(services.adapters.notifications.listScheduled()).toEqual([]);
  });

  it("removes the database key", async () => {
    expect(await services.adapters.secureStore.getItem("databaseKey")).toBeNull();
  });

  it("keeps a paid entitlement", async () => {
    expect((await startServices(services.adapters)).entitlement.isPro()).toBe(true);
  });
});
