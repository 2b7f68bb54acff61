import type { ComponentType } from "react";

import type { Timestamp } from "./records";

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
  openConnection: () => Promise<SqlConnection>;
};

export type Clock = { now: () => Timestamp };

export type CryptoAdapter = {
  createUuid: () => string;
};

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

/** Everything that an entry point supplies to the app. */
export type Adapters = {
  database: DatabaseAdapter;
  clock: Clock;
  crypto: CryptoAdapter;
  datePicker: DatePickerAdapter;
};
