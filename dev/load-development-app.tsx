import type { ComponentType } from "react";

import { createDevelopmentAdapters } from "./development-adapters";
import { readLaunchOptions } from "./launch-options";
import { loadSkia } from "./preview/load-skia";
import { seedSampleLog } from "./sample-logs/seed-sample-log";

export const loadDevelopmentApp = async (): Promise<ComponentType> => {
  const options = await readLaunchOptions();
  const adapters = await createDevelopmentAdapters(options);
  await seedSampleLog(adapters, options.log);

  if (options.failingSql) {
    adapters.database.failNext(options.failingSql);
  }
  // Browser tests and the JavaScript console control the stand-ins through this global.
  Object.assign(globalThis, { standIns: adapters });

  // Skia binds to its WebAssembly module on import, so that must load before App does.
  await loadSkia();
  const { App } = await import("../src/app/App");

  const DevelopmentApp = () => <App adapters={adapters} />;
  return DevelopmentApp;
};
