import { useStore } from "zustand";

import type { DeviceSettings } from "../types/records";

import { useServices } from "./use-services";

export const useDeviceSetting = <Name extends keyof DeviceSettings>(
  name: Name,
): DeviceSettings[Name] => useStore(useServices().settings.store, (settings) => settings[name]);
