import { generateLog } from "../../../dev/sample-logs/generate-log";
import { insertLog } from "../../../dev/sample-logs/insert-log";
import { createSyncedPhones, readAllRecords } from "../../../test/support/synced-phones";
import {
  changeFirstLine,
  createDraftPhoto,
  listPhotoFiles,
  saveAmmoLot,
  saveEvent,
  saveFirearm,
  saveRecount,
  saveReminder,
  saveSession,
  toTimestamp,
} from "../../../test/support/test-services";

const expectStockOnBoth = async ({ first, second, lot }, expectedStock) => {
  for (const phone of [first, second]) {
    expect((await phone.ammo.loadAmmoDetail(lot.id, 1)).lot).toMatchObject(expectedStock);
  }
};

const createOverdrawnLot = async () => {
  const phones = await createSyncedPhones({ quantity: 100 });
  const session = await phones.logRounds(phones.first, 80);
  await phones.logRounds(phones.second, 80);
  await phones.syncBoth();
  return { ...phones, session };
};

it("adds up sessions from two offline phones", async () => {
  const phones = await createSyncedPhones({ quantity: 500 });
  await phones.logRounds(phones.first, 100);
  await phones.logRounds(phones.second, 50);

  await phones.syncBoth();

  await expectStockOnBoth(phones, { quantityOnHand: 350 });
});

it("keeps both sessions of an overdrawn lot and shows the shortfall", async () => {
  await expectStockOnBoth(await createOverdrawnLot(), { quantityOnHand: 0, balance: -60 });
});

it("resolves a shortfall when one session is deleted", async () => {
  const phones = await createOverdrawnLot();

  await phones.second.sessions.deleteSession(phones.session.id);
  await phones.syncBoth();

  await expectStockOnBoth(phones, { quantityOnHand: 20 });
});

it("resolves a shortfall with a recount", async () => {
  const phones = await createOverdrawnLot();

  await saveRecount(phones.first, phones.lot.id, { quantity: 15 });
  await phones.syncBoth();

  await expectStockOnBoth(phones, { quantityOnHand: 15 });
});

it("restores rounds once when both phones delete a session", async () => {
  const phones = await createSyncedPhones({ quantity: 500 });
  const session = await phones.logRounds(phones.first, 150);
  await phones.syncBoth();

  await phones.first.sessions.deleteSession(session.id);
  await phones.second.sessions.deleteSession(session.id);
  await phones.syncBoth();

  await expectStockOnBoth(phones, { quantityOnHand: 500 });
});

it("lets the edit of a phone whose clock is an hour slow win", async () => {
  const { first, second, firearm, syncBoth } = await createSyncedPhones();
  second.adapters.clock.advanceBy(-3_600_000);

  await saveFirearm(second, { ...firearm, nickname: "Carry" });
  await syncBoth();

  expect((await first.firearms.loadFirearmForm(firearm.id)).firearm.nickname).toBe("Carry");
});

it("reschedules a notification after a cleaning on the other phone", async () => {
  const { first, second, firearm, syncBoth } = await createSyncedPhones();
  await saveReminder(second, { firearmId: firearm.id, everyDays: 30 });

  await saveEvent(first, { firearmId: firearm.id, date: "2026-10-10" });
  await syncBoth();
  await second.notifications.reconcileSchedule();

  expect(second.adapters.notifications.listScheduled()).toMatchObject([
    { fireAt: toTimestamp("2026-11-09T09:00") },
  ]);
});

it.each([
  [
    "an edit",
    1,
    (phone, session) => saveSession(phone, { ...session, photos: [], notes: "Windy" }),
  ],
  ["a deletion", 0, (phone, session) => phone.sessions.deleteSession(session.id)],
])(
  "after pulling %s of a session, keeps %i of its photos",
  async (_name, expectedCount, changeSession) => {
    const { first, second, logRounds, syncBoth } = await createSyncedPhones();
    const session = await logRounds(first, 50, { photos: [await createDraftPhoto(first)] });
    await syncBoth();

    await changeSession(second, session);
    await syncBoth();

    expect(await listPhotoFiles(first)).toHaveLength(expectedCount);
  },
);

it("keeps a corrected receipt when the other phone edits only the lot's notes", async () => {
  const phones = await createSyncedPhones({ quantity: 5_000 });
  await saveAmmoLot(phones.first, { ...phones.lot, quantity: 500 });
  phones.second.adapters.clock.advanceBy(60_000);

  await saveAmmoLot(phones.second, { ...phones.lot, notes: "Top shelf" });
  await phones.syncBoth();

  await expectStockOnBoth(phones, { quantityOnHand: 500, notes: "Top shelf" });
});

it("syncs an edit that changes only a session's rounds", async () => {
  const phones = await createSyncedPhones({ quantity: 500 });
  const session = await phones.logRounds(phones.first, 150);
  await phones.syncBoth();

  await saveSession(phones.first, changeFirstLine(session, { rounds: 100 }));
  await phones.syncBoth();

  await expectStockOnBoth(phones, { quantityOnHand: 400 });
});

it("gives a tie to the version that reached the server first", async () => {
  const phones = await createSyncedPhones({ quantity: 500 });
  const session = await phones.logRounds(phones.first, 150);
  await phones.syncBoth();
  phones.first.adapters.clock.setTime("2026-10-15T13:00");
  phones.second.adapters.clock.setTime("2026-10-15T13:00");

  await saveSession(phones.first, changeFirstLine(session, { rounds: 100 }));
  await saveSession(phones.second, changeFirstLine(session, { rounds: 200 }));
  await phones.syncBoth();

  await expectStockOnBoth(phones, { quantityOnHand: 400 });
});

it("syncs the currency", async () => {
  const { first, second, syncBoth } = await createSyncedPhones();

  await first.settings.saveCurrency("CZK");
  await syncBoth();

  expect(await second.settings.loadCurrency()).toBe("CZK");
});

it("copies every field of a log that takes several pages", async () => {
  const { first, second, syncBoth } = await createSyncedPhones();
  await insertLog(
    first.database,
    generateLog({ seed: 3, scale: 1, now: first.adapters.clock.now() }),
  );

  await syncBoth();

  expect(await readAllRecords(second)).toHaveLength(983);
  expect(await readAllRecords(second)).toEqual(await readAllRecords(first));
});
