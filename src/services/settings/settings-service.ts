import { createStore } from "zustand/vanilla";

import type { Database } from "../../database/database";
import { getDeviceSettings, updateDeviceSettings } from "../../database/tables/device-settings";
import { getCurrency, setCurrency } from "../../database/tables/preferences";
import type { Clock } from "../../types/adapters";
import type { DeviceSettings } from "../../types/records";

export const createSettingsService = async (database: Database, clock: Clock) => {
  // Loaded before the first render, because the app lock must be known by then.
  const initialSettings = await database.read(getDeviceSettings);
  const store = createStore(() => initialSettings);

  return {
    store,

    updateSettings: async (changes: Partial<DeviceSettings>): Promise<void> => {
      await database.write((sql) => updateDeviceSettings(sql, changes));
      store.setState(changes);
    },

    loadCurrency: (): Promise<string> => database.read(getCurrency),

    saveCurrency: (currency: string): Promise<void> =>
      database.write((sql) => setCurrency(sql, clock.now(), currency)),
  };
};

export type SettingsService = Awaited<ReturnType<typeof createSettingsService>>;
