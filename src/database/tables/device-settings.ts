import type { SqlExecutor } from "../../types/adapters";
import type { DeviceSettings } from "../../types/records";

const DEFAULT_SETTINGS: DeviceSettings = {
  isAppLockOn: false,
  areScanlinesOn: true,
  statisticsPeriod: "twelveMonths",
  areDiagnosticsOn: true,
  hasRequestedNotifications: false,
  transferFileSavedAt: null,
  copyNoticeDismissedAt: null,
};

export const getDeviceSettings = async (sql: SqlExecutor): Promise<DeviceSettings> => {
  const rows = await sql.selectRows<{ name: string; value: string }>(
    "SELECT name, value FROM deviceSettings",
  );
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)])),
  };
};

export const updateDeviceSettings = async (
  sql: SqlExecutor,
  changes: Partial<DeviceSettings>,
): Promise<void> => {
  for (const [name, value] of Object.entries(changes)) {
    await sql.execute("REPLACE INTO deviceSettings (name, value) VALUES ($name, $value)", {
      $name: name,
      $value: JSON.stringify(value),
    });
  }
};
