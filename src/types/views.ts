import type {
  AmmoAdjustment,
  AmmoLot,
  DateString,
  Firearm,
  FirearmType,
  MaintenanceEvent,
  ReminderRule,
  Session,
  SessionLine,
  Timestamp,
} from "./records";

export type FirearmWithRounds = Firearm & { totalRounds: number };

export type AmmoLotWithStock = AmmoLot & {
  /** The sum of the lot's adjustments. Only a merge from another phone can make it negative. */
  balance: number;
  quantityOnHand: number;
  quantityReceived: number;
  /** In hundredths, not rounded, over the receipts that have a price. */
  costPerRound: number | null;
};

export type AdjustmentLogEntry = AmmoAdjustment & {
  sessionLocation: string | null;
  sessionDeletedAt: Timestamp | null;
};

/** `firearmName` and `lotName` are null when the record is deleted or has not arrived yet. */
export type NamedSessionLine = SessionLine & {
  firearmName: string | null;
  firearmType: FirearmType | null;
  lotName: string | null;
};

export type SessionWithLines = Session & { lines: NamedSessionLine[]; photoCount: number };

export type MaintenanceEventWithRounds = MaintenanceEvent & { roundsAtEvent: number };

export type LastCleaning = { date: DateString; roundsSince: number };

export type ReminderWithHistory = ReminderRule &
  Pick<Firearm, "nickname" | "make" | "model" | "acquiredOn"> & {
    firearmCreatedAt: Timestamp;
    lastDoneAt: DateString | null;
    roundsSinceLast: number;
  };

export type MonthlyRounds = { monthStart: Timestamp; rounds: number };

/** `start` is inclusive and `end` exclusive. */
export type TimeRange = { start: Timestamp; end: Timestamp };
