import type { Database } from "../database/database";
import type { Adapters } from "../types/adapters";

import type { EntitlementService } from "./pro/entitlement-service";
import type { LimitService } from "./pro/limit-service";
import type { SettingsService } from "./settings/settings-service";

/** The adapters, the open database and the services that most others need. */
export type ServiceContext = Omit<Adapters, "database"> & {
  database: Database;
  settings: SettingsService;
  entitlement: EntitlementService;
  limits: LimitService;
};
