import MODELS from "../../assets/catalogs/models.json";
import type {
  AmmoAdjustment,
  AmmoLot,
  Firearm,
  FirearmType,
  MaintenanceEvent,
  ReminderRule,
  Session,
  SessionLine,
  Timestamp,
} from "../../src/types/records";
import { toDateString } from "../../src/utils/dates";

import { generateEvent, generateReminders } from "./generate-maintenance";
import { createMetadata, createRandom, type Random } from "./random";

export const TYPICAL_SCALE = 1;
export const LARGE_SCALE = 10;

const COUNTS_PER_SCALE = { firearms: 20, sessions: 500, events: 300, days: 730 };
const LOTS_PER_FIREARM = 3;
const LINES_PER_SESSION = 2;
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const BRANDS = ["Federal", "CCI", "Winchester", "Hornady", "PMC", "Fiocchi", "Sellier & Bellot"];
const LOADS = ["Range FMJ", "Match", "Target", "Training"];
const LOCATIONS = ["Oak Ridge Gun Club", "County Indoor", "Pine Hill Trap", "North Fork Range"];
const NOTES = [
  "",
  "",
  "Slow fire at 25 yards, then draws from the holster.",
  "Windy, but the zero held.",
];

export type GeneratedLog = {
  firearms: Firearm[];
  ammoLots: AmmoLot[];
  ammoAdjustments: AmmoAdjustment[];
  sessions: (Session & { lines: SessionLine[] })[];
  maintenanceEvents: MaintenanceEvent[];
  reminderRules: ReminderRule[];
};

const generateItems = <Item>(count: number, generateItem: () => Item): Item[] =>
  Array.from({ length: count }, generateItem);

const generateFirearm = (random: Random, createdAt: Timestamp): Firearm => {
  const { make, model, type, calibers } = random.pickItem(MODELS);
  return {
    ...createMetadata(random, createdAt),
    make,
    model,
    type: type as FirearmType,
    caliber: random.pickItem(calibers),
    additionalCalibers: [],
    nickname: null,
    serial: `DEMO${random.pickInteger(10_000, 99_999)}`,
    acquiredOn: toDateString(createdAt),
    startingRounds: random.pickInteger(0, 10) * 100,
    purchasePrice: random.pickInteger(300, 2_000) * 100,
    currentValue: random.pickItem([null, 45_000, 80_000, 150_000]),
    disposition: null,
    dispositionOn: null,
    dispositionNote: "",
    notes: "",
  };
};

const generateLot = (random: Random, { caliber, createdAt }: Firearm): AmmoLot => ({
  ...createMetadata(random, createdAt),
  caliber,
  brand: random.pickItem(BRANDS),
  load: random.pickItem(LOADS),
  grain: random.pickInteger(40, 230),
  receivedOn: toDateString(createdAt),
  notes: "",
  lowStockThreshold: random.pickItem([null, null, null, 100]),
  firstReceiptId: random.createUuid(),
});

const EMPTY_ADJUSTMENT = {
  sessionId: null,
  receivedOn: null,
  totalCost: null,
  countedQuantity: null,
};

const generateReceipt = (random: Random, lot: AmmoLot, quantity: number): AmmoAdjustment => ({
  ...createMetadata(random, lot.createdAt),
  ...EMPTY_ADJUSTMENT,
  id: lot.firstReceiptId,
  lotId: lot.id,
  delta: quantity,
  totalCost: random.pickInteger(0, 9) === 0 ? null : quantity * random.pickInteger(8, 90) - 1,
  reason: "received",
  at: lot.createdAt,
  receivedOn: lot.receivedOn,
});

type Options = { seed: number; scale: number; now: Timestamp };

/** Generates a consistent log as plain records. Each unit of `scale` adds two years. */
export const generateLog = ({ seed, scale, now }: Options): GeneratedLog => {
  const random = createRandom(seed);
  const durationMs = COUNTS_PER_SCALE.days * scale * DAY_MS;
  const pickTime = () => now - random.pickInteger(1, durationMs / MINUTE_MS - 1) * MINUTE_MS;

  const firearms = generateItems(COUNTS_PER_SCALE.firearms * scale, () =>
    generateFirearm(random, now - durationMs),
  );
  const supplies = firearms.flatMap((firearm) =>
    generateItems(LOTS_PER_FIREARM, () => ({
      firearm,
      lot: generateLot(random, firearm),
      roundsFired: 0,
    })),
  );

  const deductions: AmmoAdjustment[] = [];
  const sessions = generateItems(COUNTS_PER_SCALE.sessions * scale, () => {
    const metadata = createMetadata(random, pickTime());
    const { id: sessionId, createdAt: startedAt } = metadata;
    const lines = generateItems(LINES_PER_SESSION, () => {
      const supply = random.pickItem(supplies);
      const { id: lotId, caliber } = supply.lot;
      const rounds = random.pickInteger(2, 20) * 10;
      supply.roundsFired += rounds;
      deductions.push({
        ...createMetadata(random, startedAt),
        ...EMPTY_ADJUSTMENT,
        lotId,
        sessionId,
        delta: -rounds,
        reason: "session",
        at: startedAt,
      });
      return {
        id: random.createUuid(),
        sessionId,
        firearmId: supply.firearm.id,
        lotId,
        caliber,
        rounds,
      };
    });
    return {
      ...metadata,
      startedAt,
      location: random.pickItem(LOCATIONS),
      notes: random.pickItem(NOTES),
      lines,
    };
  });

  const receipts = supplies.map(({ lot, roundsFired }) =>
    generateReceipt(random, lot, Math.max(50, roundsFired + random.pickInteger(0, 5) * 200)),
  );

  return {
    firearms,
    ammoLots: supplies.map(({ lot }) => lot),
    ammoAdjustments: [...receipts, ...deductions],
    sessions,
    maintenanceEvents: generateItems(COUNTS_PER_SCALE.events * scale, () =>
      generateEvent(random, random.pickItem(firearms), pickTime()),
    ),
    reminderRules: firearms.flatMap((firearm) => generateReminders(random, firearm)),
  };
};
