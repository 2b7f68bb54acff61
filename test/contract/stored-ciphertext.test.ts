import { createHttpSyncApi } from "../../src/adapters/http-sync-api";
import { startRealServer } from "../support/real-server";
import { createSyncedPhones } from "../support/synced-phones";
import { getQuantityOnHand } from "../support/test-services";

let realServer;

beforeAll(async () => {
  realServer = await startRealServer();
});
afterAll(() => realServer.stop());

it("acceptance check 11: a lot reaches the second phone, and its PostgreSQL row is ciphertext", async () => {
  const api = createHttpSyncApi(realServer.serverUrl, "android");

  const { second, lot } = await createSyncedPhones({ brand: "Fiocchi", quantity: 250 }, api);

  const storedText = atob(
    realServer.selectText(`SELECT ciphertext FROM records WHERE record_id = '${lot.id}'`),
  );
  expect(await getQuantityOnHand(second, lot)).toBe(250);
  expect(storedText.length).toBeGreaterThan(100);
  expect(storedText).not.toMatch(/Fiocchi|Luger|ammoLot/);
});
