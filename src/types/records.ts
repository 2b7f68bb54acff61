import type { ImageSize, StoragePath } from "./files";

/** A calendar date as `YYYY-MM-DD`. It has no time zone, so it reads the same everywhere. */
export type DateString = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** Integer hundredths of the owner's currency. */
export type Money = number;

export type RecordMetadata = {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
};

export const FIREARM_TYPES = ["pistol", "revolver", "rifle", "shotgun", "other"] as const;
export type FirearmType = (typeof FIREARM_TYPES)[number];

export type FirearmFields = {
  make: string;
  model: string;
  caliber: string;
  additionalCalibers: string[];
  type: FirearmType;
  nickname: string | null;
  serial: string | null;
  acquiredOn: DateString | null;
  startingRounds: number;
  notes: string;
  purchasePrice: Money | null;
  currentValue: Money | null;
};

export const DISPOSITIONS = ["sold", "lost", "stolen"] as const;
export type Disposition = (typeof DISPOSITIONS)[number];

/** `disposition` is null while the owner has the firearm. */
export type DispositionFields = {
  disposition: Disposition | null;
  dispositionOn: DateString | null;
  dispositionNote: string;
};

export type Firearm = RecordMetadata & FirearmFields & DispositionFields;

export type AmmoLotFields = {
  caliber: string;
  brand: string;
  load: string | null;
  grain: number | null;
  receivedOn: DateString;
  notes: string;
  lowStockThreshold: number | null;
  /** The receipt that the lot's own form edits. It does not exist while its quantity is 0. */
  firstReceiptId: string;
};
export type AmmoLot = RecordMetadata & AmmoLotFields;

export type AdjustmentReason = "received" | "session" | "manual" | "sessionEdit";

export type AmmoAdjustmentFields = {
  lotId: string;
  delta: number;
  reason: AdjustmentReason;
  at: Timestamp;
  /** Set for `session` and `sessionEdit`. */
  sessionId: string | null;
  /** Set for `received`. */
  receivedOn: DateString | null;
  /** The price of a whole receipt, when it was recorded. */
  totalCost: Money | null;
  /** Set for `manual`. */
  countedQuantity: number | null;
};
export type AmmoAdjustment = RecordMetadata & AmmoAdjustmentFields;

export type SessionFields = {
  startedAt: Timestamp;
  location: string | null;
  notes: string;
};
export type Session = RecordMetadata & SessionFields;

export type SessionLine = {
  id: string;
  sessionId: string;
  firearmId: string;
  /** Null for "no tracked lot". */
  lotId: string | null;
  caliber: string;
  rounds: number;
};

export const MAINTENANCE_KINDS = [
  "cleaning",
  "repair",
  "partReplacement",
  "inspection",
  "other",
] as const;
export type MaintenanceKind = (typeof MAINTENANCE_KINDS)[number];

export type MaintenanceEventFields = {
  firearmId: string;
  kind: MaintenanceKind;
  date: DateString;
  /** Orders the event among that day's sessions. */
  performedAt: Timestamp;
  part: string | null;
  cost: Money | null;
  notes: string;
  /** Reminders of the same kind that this event does not reset. */
  skippedReminderIds: string[];
};
export type MaintenanceEvent = RecordMetadata & MaintenanceEventFields;

export type ReminderRuleFields = {
  firearmId: string;
  title: string;
  kind: MaintenanceKind;
  /** When set, only a replacement of this part resets the reminder. */
  part: string | null;
  everyRounds: number | null;
  everyDays: number | null;
  source: "suggested" | "custom";
  catalogId: string | null;
  active: boolean;
};
export type ReminderRule = RecordMetadata & ReminderRuleFields;

export type Preferences = RecordMetadata & { currency: string };

export type PhotoFields = ImageSize & { id: string; localPath: StoragePath; takenAt: Timestamp };

/** A photo belongs to either a session or a firearm. */
export type Photo = PhotoFields & {
  sessionId: string | null;
  firearmId: string | null;
  deletedAt: Timestamp | null;
};

/** Settings that stay on this phone. */
export type DeviceSettings = {
  isAppLockOn: boolean;
  areScanlinesOn: boolean;
  statisticsPeriod: StatisticsPeriod;
  areDiagnosticsOn: boolean;
  hasRequestedNotifications: boolean;
  transferFileSavedAt: Timestamp | null;
  copyNoticeDismissedAt: Timestamp | null;
};

export type StatisticsPeriod =
  "threeMonths" | "sixMonths" | "twelveMonths" | "yearToDate" | "allTime";
