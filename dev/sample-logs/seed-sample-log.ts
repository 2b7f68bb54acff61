import { selectNumber } from "../../src/database/statements";
import { type Services, startServices } from "../../src/services/services";
import type { Adapters } from "../../src/types/adapters";
import type { LaunchOptions } from "../launch-options";
import { createFakeBilling } from "../stand-ins/fake-billing";
import { createFakeClock, type FakeClock } from "../stand-ins/fake-clock";
import { createFakeNotifications } from "../stand-ins/fake-notifications";

import { writeDemoLog } from "./demo-log";
import { generateLog, LARGE_SCALE } from "./generate-log";
import { insertLog } from "./insert-log";
import { writeLongTextLog } from "./long-text-log";

const LOG_WRITERS = {
  demo: writeDemoLog,
  "long-text": writeLongTextLog,
  large: (services: Services, clock: FakeClock) =>
    insertLog(services.database, generateLog({ seed: 1, scale: LARGE_SCALE, now: clock.now() })),
};

/** Fills the database of a sample log on its first launch. */
export const seedSampleLog = async (
  adapters: Adapters,
  log: LaunchOptions["log"],
): Promise<void> => {
  if (log === "empty") {
    return;
  }
  const clock = createFakeClock(adapters.clock.now());
  // Already decided, so that saving reminders leaves the real permission request for later.
  const notifications = createFakeNotifications();
  notifications.setPermission("denied");
  const services = await startServices({
    ...adapters,
    clock,
    billing: createFakeBilling(),
    notifications,
  });
  const rowCount = await services.database.read((sql) =>
    selectNumber(sql, "SELECT count(*) FROM firearms"),
  );
  if (rowCount === 0) {
    await services.entitlement.buyPro();
    await LOG_WRITERS[log](services, clock);
  }
  await services.stop();
};
