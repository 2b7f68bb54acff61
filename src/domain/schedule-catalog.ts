import schedules from "../../assets/catalogs/schedules.json";
import type { FirearmType, MaintenanceKind } from "../types/records";

export type CatalogSchedule = {
  id: string;
  type: FirearmType;
  kind: MaintenanceKind;
  title: string;
  everyRounds?: number;
  everyDays?: number;
  /** Set only when `kind` is "partReplacement". */
  part?: string;
  reason: string;
};

// A JSON import widens `type` and `kind` to string; test/catalogs.test.ts validates their values.
const CATALOG_SCHEDULES = schedules as CatalogSchedule[];

export const listSuggestedSchedules = (type: FirearmType): CatalogSchedule[] =>
  CATALOG_SCHEDULES.filter((schedule) => schedule.type === type);
