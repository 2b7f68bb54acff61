import { createSyncedPhones } from "../../../test/support/synced-phones";

jest.useFakeTimers();

const startScheduledPhone = async () => {
  const { first: phone, logRounds } = await createSyncedPhones();
  phone.sync.startScheduling();

  const countCallsDuring = async (durationMs) => {
    const countBefore = phone.adapters.syncApi.getCallCount();
    await jest.advanceTimersByTimeAsync(durationMs);
    return phone.adapters.syncApi.getCallCount() - countBefore;
  };
  return { phone, logRounds, countCallsDuring };
};

it("syncs 30 seconds after the last of several saves", async () => {
  const { phone, logRounds, countCallsDuring } = await startScheduledPhone();
  await logRounds(phone, 10);
  await countCallsDuring(20_000);

  await logRounds(phone, 10);

  expect(await countCallsDuring(29_999)).toBe(0);
  expect(await countCallsDuring(1)).toBe(2);
});

it("makes no request after a change that does not sync", async () => {
  const { phone, countCallsDuring } = await startScheduledPhone();

  await phone.settings.updateSettings({ areScanlinesOn: false });

  expect(await countCallsDuring(3_600_000)).toBe(0);
});

it("doubles the delay between retries while offline", async () => {
  const { phone, countCallsDuring } = await startScheduledPhone();
  phone.adapters.syncApi.setFault("unreachable");

  await phone.sync.requestSync();

  expect(await countCallsDuring(15_000 + 30_000 + 60_000)).toBe(3);
});
