import { type Database, openDatabase } from "../database/database";
import type { Adapters } from "../types/adapters";

import { createAmmoService } from "./ammo/ammo-service";
import { createStockService } from "./ammo/stock-service";
import { clearSecrets, eraseDeviceData } from "./erase-device-data";
import { createExportService } from "./export/export-service";
import { createFirearmService } from "./firearms/firearm-service";
import { createHomeService } from "./home/home-service";
import { createImportService } from "./import/import-service";
import { createMaintenanceService } from "./maintenance/maintenance-service";
import { createNotificationService } from "./notifications/notification-service";
import { createPhotoService } from "./photos/photo-service";
import { createEntitlementService } from "./pro/entitlement-service";
import { createLimitService } from "./pro/limit-service";
import { createReminderService } from "./reminders/reminder-service";
import { createSessionService } from "./sessions/session-service";
import { createSettingsService } from "./settings/settings-service";
import { createStatisticsService } from "./statistics/statistics-service";
import { createSyncService } from "./sync/sync-service";
import { createTransferService } from "./transfer/transfer-service";

const createServices = async (adapters: Adapters, database: Database) => {
  const settings = await createSettingsService(database, adapters.clock);
  const entitlement = await createEntitlementService(adapters);
  const limits = createLimitService(database, entitlement);
  const context = { ...adapters, database, settings, entitlement, limits };
  const notifications = createNotificationService(context);
  const sync = await createSyncService(context);

  return {
    adapters,
    database,
    settings,
    entitlement,
    limits,
    notifications,
    home: createHomeService(context),
    firearms: createFirearmService(context),
    ammo: createAmmoService(context),
    stock: createStockService(context),
    sessions: createSessionService(context, notifications),
    maintenance: createMaintenanceService(context),
    reminders: createReminderService(context, notifications),
    statistics: createStatisticsService(context),
    photos: createPhotoService(context),
    sync,
    transfer: createTransferService(context),
    exports: createExportService(context),
    csvImport: createImportService(context),
    stop: database.close,

    /** The services are stopped afterwards, even when this rejects. */
    deleteAllData: async (): Promise<void> => {
      await sync.leaveVault();
      await database.close();
      await eraseDeviceData(adapters);
    },
  };
};

export type Services = Awaited<ReturnType<typeof createServices>>;

/** Opens and migrates the database, and builds every use case on it. */
export const startServices = async (adapters: Adapters): Promise<Services> => {
  if (!(await adapters.database.exists())) {
    // The iOS keychain outlives an uninstall.
    await clearSecrets(adapters);
  }
  const database = await openDatabase(adapters.database);
  try {
    const services = await createServices(adapters, database);
    // A file that cannot be deleted is no reason to keep the owner from the log.
    await services.photos.deleteLeftoverFiles().catch(() => undefined);
    return services;
  } catch (error) {
    await database.close();
    throw error;
  }
};
