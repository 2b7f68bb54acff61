import type { Services } from "../../src/services/services";

import { saveAmmoLot, saveFirearm, saveReminder, saveSession } from "./factories";

const CALIBER = "6.5x55mm Swedish Mauser Ackley Improved, tight neck";
const NOTES = "Česká zbrojovka parts, fitted in Plzeň. Bedded, lapped and recrowned. "
  .repeat(6)
  .trim();

/** Records with long text and large counts, for checking layouts. */
export const writeLongTextLog = async (services: Services): Promise<void> => {
  const firearm = await saveFirearm(services, {
    make: "Carl Gustafs Stads Gevärsfaktori Eskilstuna",
    model: "Model 1896 Competition Conversion CG-63",
    nickname: "Grandfather's three-hundred-metre competition rifle with the diopter sights",
    type: "rifle",
    caliber: CALIBER,
    serial: "DEMO-0000000000-1111111111-2222222222-33",
    startingRounds: 1_000_000,
    notes: NOTES,
  });
  const lot = await saveAmmoLot(services, {
    caliber: CALIBER,
    brand: "Norma Precision Åmotfors Custom Shop",
    load: "Golden Target hollow point boat tail, moly coated",
    grain: 130,
    totalCost: 189_000_000,
    lowStockThreshold: 1_000_000,
    quantity: 1_000_000,
    notes: NOTES,
  });
  await saveReminder(services, {
    firearmId: firearm.id,
    title: "Strip the bolt, remove copper fouling and check the action screws",
    everyRounds: 1_000,
    everyDays: 3_650,
  });
  await saveSession(services, {
    location: "Northern Counties Long Range Rifle and Pistol Association, upper firing point",
    notes: NOTES,
    lines: [{ firearmId: firearm.id, lotId: lot.id, rounds: 10_000 }],
  });
};
