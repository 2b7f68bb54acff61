import { openDatabase } from "../database/database";
import type { Adapters } from "../types/adapters";

import { createAmmoService } from "./ammo/ammo-service";
import { createStockService } from "./ammo/stock-service";
import { createFirearmService } from "./firearms/firearm-service";
import { createHomeService } from "./home/home-service";
import { createMaintenanceService } from "./maintenance/maintenance-service";
import { createNotificationService } from "./notifications/notification-service";
import { createReminderService } from "./reminders/reminder-service";
import { createSessionService } from "./sessions/session-service";

/** Opens and migrates the database, and builds every use case on it. */
export const startServices = async (adapters: Adapters) => {
  const database = await openDatabase(adapters.database);
  const context = { ...adapters, database };
  const notifications = createNotificationService(context);

  return {
    adapters,
    database,
    home: createHomeService(context),
    firearms: createFirearmService(context),
    ammo: createAmmoService(context),
    stock: createStockService(context),
    sessions: createSessionService(context, notifications),
    maintenance: createMaintenanceService(context),
    reminders: createReminderService(context, notifications),
    notifications,
    stop: database.close,
  };
};

export type Services = Awaited<ReturnType<typeof startServices>>;
