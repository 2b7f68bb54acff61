import { CORE_LOG_MIGRATION } from "./001-core-log";
import { MAINTENANCE_MIGRATION } from "./002-maintenance";
import { DEVICE_DATA_MIGRATION } from "./003-device-data";
import { SYNC_MIGRATION } from "./004-sync";
import { STATISTICS_MIGRATION } from "./005-statistics";

/** Append only: a migration that has shipped in a release must never change. */
export const MIGRATIONS = [
  CORE_LOG_MIGRATION,
  MAINTENANCE_MIGRATION,
  DEVICE_DATA_MIGRATION,
  SYNC_MIGRATION,
  STATISTICS_MIGRATION,
];
