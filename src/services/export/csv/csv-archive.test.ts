import { unzipSync } from "fflate";

import {
  createLogWithText,
  createProLog,
  exportBytes,
  exportCsv,
} from "../../../../test/support/exported-files";
import {
  saveEvent,
  saveFirearm,
  saveReceipt,
  saveSession,
} from "../../../../test/support/test-services";

const SALE = { disposition: "sold", dispositionOn: "2026-10-15", dispositionNote: "To a dealer" };

it.each([
  [
    "firearms.csv",
    "Firearm ID,Nickname,Make,Model,Caliber,Also fires,Type,Serial,Acquired,Starting rounds,Total rounds,Last cleaned,Purchase price,Current value,Currency,Status,Status date,Status note,Notes",
  ],
  [
    "sessions.csv",
    "Session ID,Date,Time,Location,Firearm ID,Firearm,Caliber,Lot ID,Lot,Rounds,Cost,Currency,Notes",
  ],
  [
    "ammunition.csv",
    "Lot ID,Caliber,Brand,Product,Grain,Received,Quantity received,Quantity on hand,Cost per round,Currency,Warn below,Notes",
  ],
  ["maintenance.csv", "Event ID,Date,Firearm ID,Firearm,Kind,Part,Round count,Cost,Currency,Notes"],
])("starts %s with a byte order mark and its headers", async (name, expectedHeaders) => {
  const { services } = await createProLog();

  const content = Buffer.from(unzipSync(await exportBytes(services))[name]).toString();

  expect(content.split("\r\n")[0]).toBe(`\ufeff${expectedHeaders}`);
});

it("writes every field of a firearm", async () => {
  const { services, firearm, logRounds } = await createProLog();
  await saveFirearm(services, {
    ...firearm,
    nickname: "Carry",
    additionalCalibers: [".22 LR", ".38 Special"],
    serial: "00123-456",
    acquiredOn: "2026-09-20",
    startingRounds: 1_200,
    purchasePrice: 53_999,
    currentValue: 0,
    notes: "Night sights",
  });
  await logRounds(150);
  await saveEvent(services, { firearmId: firearm.id, date: "2026-10-01" });
  await services.firearms.saveDisposition(firearm.id, SALE);
  await services.settings.saveCurrency("EUR");

  expect((await exportCsv(services, { includesSerials: true })).firearms).toEqual([
    {
      "Firearm ID": firearm.id,
      Nickname: "Carry",
      Make: "Glock",
      Model: "19",
      Caliber: "9mm Luger",
      "Also fires": ".22 LR; .38 Special",
      Type: "Pistol",
      Serial: "00123-456",
      Acquired: "2026-09-20",
      "Starting rounds": "1200",
      "Total rounds": "1350",
      "Last cleaned": "2026-10-01",
      "Purchase price": "539.99",
      "Current value": "0.00",
      Currency: "EUR",
      Status: "Sold",
      "Status date": "2026-10-15",
      "Status note": "To a dealer",
      Notes: "Night sights",
    },
  ]);
});

it("writes a firearm that was brought back as owned, without its old note", async () => {
  const { services, firearm } = await createProLog();
  await services.firearms.saveDisposition(firearm.id, SALE);
  await services.firearms.clearDisposition(firearm.id);

  expect((await exportCsv(services)).firearms).toMatchObject([
    { Status: "Owned", "Status date": "", "Status note": "" },
  ]);
});

it("writes every field of a lot", async () => {
  const { services, lot, logRounds } = await createProLog({
    load: "HST",
    grain: 124,
    quantity: 300,
    totalCost: 10_000,
    lowStockThreshold: 100,
    notes: "Top shelf",
  });
  await logRounds(50);

  expect((await exportCsv(services)).ammunition).toEqual([
    {
      "Lot ID": lot.id,
      Caliber: "9mm Luger",
      Brand: "Federal",
      Product: "HST",
      Grain: "124",
      Received: "2026-10-15",
      "Quantity received": "300",
      "Quantity on hand": "250",
      "Cost per round": "0.3333",
      Currency: "USD",
      "Warn below": "100",
      Notes: "Top shelf",
    },
  ]);
});

it("writes every field of a maintenance event", async () => {
  const { services, firearm, logRounds } = await createProLog();
  await logRounds(150);
  const event = await saveEvent(services, {
    firearmId: firearm.id,
    kind: "partReplacement",
    part: "Extractor",
    cost: 1_999,
    notes: "Chipped",
  });

  expect((await exportCsv(services)).maintenance).toEqual([
    {
      "Event ID": event.id,
      Date: "2026-10-15",
      "Firearm ID": firearm.id,
      Firearm: "Glock 19",
      Kind: "Part replacement",
      Part: "Extractor",
      "Round count": "150",
      Cost: "19.99",
      Currency: "USD",
      Notes: "Chipped",
    },
  ]);
});

it("writes one row for each line of a session", async () => {
  const { services, firearm, lot } = await createProLog();
  const session = await saveSession(services, {
    location: "Pine Hill",
    lines: [
      { firearmId: firearm.id, lotId: lot.id, rounds: 150 },
      { firearmId: firearm.id, rounds: 20 },
    ],
  });
  const sharedCells = {
    "Session ID": session.id,
    Location: "Pine Hill",
    "Firearm ID": firearm.id,
    Firearm: "Glock 19",
    Caliber: "9mm Luger",
  };

  expect((await exportCsv(services)).sessions).toMatchObject([
    { ...sharedCells, "Lot ID": lot.id, Lot: "Federal", Rounds: "150" },
    { ...sharedCells, "Lot ID": "", Lot: "No tracked lot", Rounds: "20" },
  ]);
});

it("prices rounds from the receipts that have a price", async () => {
  const { services, lot, logRounds } = await createProLog({ totalCost: 12_500 });
  await saveReceipt(services, lot.id, { quantity: 500, totalCost: 17_500 });
  await saveReceipt(services, lot.id, { quantity: 100 });
  await logRounds(150);

  expect(await exportCsv(services)).toMatchObject({
    ammunition: [{ "Cost per round": "0.30" }],
    sessions: [{ Cost: "45.00" }],
  });
});

it("leaves an unknown amount empty", async () => {
  const { services, logRounds } = await createProLog();
  await logRounds(150);

  expect(await exportCsv(services)).toMatchObject({
    firearms: [{ "Current value": "" }],
    ammunition: [{ "Cost per round": "" }],
    sessions: [{ Cost: "" }],
  });
});

it("keeps only the session lines of a deleted firearm", async () => {
  const { services, firearm, logRounds } = await createProLog();
  await logRounds(150);
  await saveEvent(services, { firearmId: firearm.id });
  await services.firearms.deleteFirearm(firearm.id);

  expect(await exportCsv(services)).toMatchObject({
    firearms: [],
    maintenance: [],
    sessions: [{ Firearm: "Deleted firearm", Rounds: "150" }],
  });
});

it("keeps the cost of rounds from a deleted lot", async () => {
  const { services, lot, logRounds } = await createProLog({ totalCost: 15_000 });
  await logRounds(150);
  await services.ammo.deleteAmmoLot(lot.id);

  expect(await exportCsv(services)).toMatchObject({
    ammunition: [],
    sessions: [{ Lot: "Deleted lot", Cost: "45.00" }],
  });
});

it("leaves out a deleted session", async () => {
  const { services, logRounds } = await createProLog();
  await services.sessions.deleteSession((await logRounds(150)).id);

  expect((await exportCsv(services)).sessions).toEqual([]);
});

it.each([
  ["=1+1", "'=1+1"],
  ["=1+1\nsecond line", "'=1+1\nsecond line"],
  ["+P only", "'+P only"],
  ["-2 clicks", "'-2 clicks"],
  ["@SUM(A1)", "'@SUM(A1)"],
  ["\t=1+1", "'\t=1+1"],
  ["1+1=2", "1+1=2"],
  ["<b>x</b>", "<b>x</b>"],
  ["one, two", "one, two"],
  ['4" barrel', '4" barrel'],
  ["one\r\ntwo", "one\r\ntwo"],
  ["Česká", "Česká"],
])("writes the note %j as the text %j", async (notes, expected) => {
  const { services, logRounds } = await createProLog();
  await logRounds(50, { notes });

  expect((await exportCsv(services)).sessions).toMatchObject([{ Notes: expected }]);
});

it("lets no text column start a formula", async () => {
  const { services } = await createLogWithText("=1+1");

  const rows = Object.values(await exportCsv(services, { includesSerials: true })).flat();

  expect(rows).toHaveLength(4);
  expect(rows.flatMap(Object.values).filter((cell) => cell.startsWith("="))).toEqual([]);
});
