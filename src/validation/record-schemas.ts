import { z } from "zod";

import {
  type AmmoAdjustment,
  type AmmoLot,
  DISPOSITIONS,
  type Firearm,
  FIREARM_TYPES,
  MAINTENANCE_KINDS,
  type MaintenanceEvent,
  type Preferences,
  type ReminderRule,
  type Session,
  type SessionLine,
} from "../types/records";

/** Raise it with any change to these schemas: an older app then stops instead of dropping fields. */
export const SCHEMA_VERSION = 1;

// Only authenticated records get here, so the schemas check structure and leave limits to forms.
const text = z.string();
const integer = z.int();
const date = z.iso.date();

const metadata = {
  id: text,
  createdAt: integer,
  updatedAt: integer,
  deletedAt: integer.nullable(),
};

const firearm = z.object({
  ...metadata,
  make: text,
  model: text,
  caliber: text,
  additionalCalibers: z.array(text),
  type: z.enum(FIREARM_TYPES),
  nickname: text.nullable(),
  serial: text.nullable(),
  acquiredOn: date.nullable(),
  startingRounds: integer.nonnegative(),
  notes: text,
  purchasePrice: integer.nullable(),
  currentValue: integer.nullable(),
  disposition: z.enum(DISPOSITIONS).nullable(),
  dispositionOn: date.nullable(),
  dispositionNote: text,
}) satisfies z.ZodType<Firearm>;

const ammoLot = z.object({
  ...metadata,
  caliber: text,
  brand: text,
  load: text.nullable(),
  grain: integer.nullable(),
  receivedOn: date,
  notes: text,
  lowStockThreshold: integer.nullable(),
  firstReceiptId: text,
}) satisfies z.ZodType<AmmoLot>;

const ammoAdjustment = z.object({
  ...metadata,
  lotId: text,
  delta: integer,
  reason: z.enum(["received", "session", "manual", "sessionEdit"]),
  at: integer,
  sessionId: text.nullable(),
  receivedOn: date.nullable(),
  totalCost: integer.nullable(),
  countedQuantity: integer.nullable(),
}) satisfies z.ZodType<AmmoAdjustment>;

const sessionLine = z.object({
  id: text,
  sessionId: text,
  firearmId: text,
  lotId: text.nullable(),
  caliber: text,
  rounds: integer.positive(),
}) satisfies z.ZodType<SessionLine>;

/** One record with its lines and adjustments, so that two phones cannot restore its rounds twice. */
const session = z.object({
  ...metadata,
  startedAt: integer,
  location: text.nullable(),
  notes: text,
  lines: z.array(sessionLine),
  adjustments: z.array(ammoAdjustment),
}) satisfies z.ZodType<Session>;

const maintenanceEvent = z.object({
  ...metadata,
  firearmId: text,
  kind: z.enum(MAINTENANCE_KINDS),
  date,
  performedAt: integer,
  part: text.nullable(),
  cost: integer.nullable(),
  notes: text,
  skippedReminderIds: z.array(text),
}) satisfies z.ZodType<MaintenanceEvent>;

const reminderRule = z.object({
  ...metadata,
  firearmId: text,
  title: text,
  kind: z.enum(MAINTENANCE_KINDS),
  part: text.nullable(),
  everyRounds: integer.positive().nullable(),
  everyDays: integer.positive().nullable(),
  source: z.enum(["suggested", "custom"]),
  catalogId: text.nullable(),
  active: z.boolean(),
}) satisfies z.ZodType<ReminderRule>;

const preferences = z.object({
  ...metadata,
  currency: text.regex(/^[A-Z]{3}$/),
}) satisfies z.ZodType<Preferences>;

/** A record as sync and transfer files carry it. */
export const portableRecordSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("firearm"), data: firearm }),
  z.object({ type: z.literal("ammoLot"), data: ammoLot }),
  z.object({ type: z.literal("ammoAdjustment"), data: ammoAdjustment }),
  z.object({ type: z.literal("session"), data: session }),
  z.object({ type: z.literal("maintenanceEvent"), data: maintenanceEvent }),
  z.object({ type: z.literal("reminderRule"), data: reminderRule }),
  z.object({ type: z.literal("preferences"), data: preferences }),
]);

export type PortableRecord = z.output<typeof portableRecordSchema>;
export type RecordType = PortableRecord["type"];
export type RecordData = { [Record in PortableRecord as Record["type"]]: Record["data"] };
