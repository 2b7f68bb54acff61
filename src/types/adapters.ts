import type { ComponentType } from "react";

import type { BillingAdapter } from "./billing";
import type { CryptoAdapter } from "./crypto";
import type { DocumentAdapter, FileAdapter, ImageAdapter } from "./files";
import type { Timestamp } from "./records";
import type { SyncApi } from "./sync-api";

export type SqlValue = string | number | null;

/** Keys include the `$` prefix of their placeholder. */
export type SqlParameters = Record<`$${string}`, SqlValue>;

export type SqlExecutor = {
  /** Runs one or more statements that take no parameters. */
  executeScript: (script: string) => Promise<void>;
  execute: (statement: string, parameters?: SqlParameters) => Promise<void>;
  selectRows: <Row>(statement: string, parameters?: SqlParameters) => Promise<Row[]>;
};

export type SqlConnection = SqlExecutor & { close: () => Promise<void> };

export type DatabaseAdapter = {
  exists: () => Promise<boolean>;
  /** Creates the database when it does not exist. */
  openConnection: () => Promise<SqlConnection>;
  deleteDatabase: () => Promise<void>;
};

export type SecureStoreKey = "databaseKey" | "vault" | "entitlement";

export type SecureStoreAdapter = {
  getItem: (key: SecureStoreKey) => Promise<string | null>;
  setItem: (key: SecureStoreKey, value: string) => Promise<void>;
  deleteItem: (key: SecureStoreKey) => Promise<void>;
};

export type AuthenticationAdapter = {
  /** False when the phone has neither biometrics nor a passcode. */
  isAvailable: () => Promise<boolean>;
  authenticate: (promptMessage: string) => Promise<boolean>;
};

export type Clock = { now: () => Timestamp };

export type DatePickerRequest = {
  mode: "date" | "time" | "datetime";
  value: Date;
  maximumDate?: Date;
};

export type InlineDatePickerProps = DatePickerRequest & { onChange: (date: Date) => void };

/** Android picks dates in a system dialog; iOS provides a view that the app shows in a sheet. */
export type DatePickerAdapter =
  | { presentation: "dialog"; pickDate: (request: DatePickerRequest) => Promise<Date | null> }
  | { presentation: "inline"; Picker: ComponentType<InlineDatePickerProps> };

/** "undetermined" means that a request would still show the system's prompt. */
export type PermissionState = "granted" | "undetermined" | "denied";

export type PermissionAdapter = {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
};

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  firearmId: string;
  /** Null delivers the notification at once. */
  fireAt: Timestamp | null;
};

export type NotificationAdapter = PermissionAdapter & {
  listScheduledIds: () => Promise<string[]>;
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  dismissDelivered: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps: (listener: (firearmId: string) => void) => () => void;
};

/** Everything that an entry point supplies to the app. */
export type Adapters = {
  database: DatabaseAdapter;
  clock: Clock;
  crypto: CryptoAdapter;
  datePicker: DatePickerAdapter;
  notifications: NotificationAdapter;
  secureStore: SecureStoreAdapter;
  files: FileAdapter;
  images: ImageAdapter;
  documents: DocumentAdapter;
  cameraPermission: Pick<PermissionAdapter, "requestPermission">;
  authentication: AuthenticationAdapter;
  systemSettings: { openSettings: () => Promise<void> };
  billing: BillingAdapter;
  syncApi: SyncApi;
};
