import { CORE_LOG_MIGRATION } from "./001-core-log";
import { MAINTENANCE_MIGRATION } from "./002-maintenance";

/** Append only: a migration that has shipped in a release must never change. */
export const MIGRATIONS = [CORE_LOG_MIGRATION, MAINTENANCE_MIGRATION];
