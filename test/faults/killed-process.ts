// Run as a child process: saves sessions until it kills itself just before the given statement.
import { saveAmmoLot, saveFirearm, saveSession } from "../../dev/sample-logs/factories";
import { instrumentDatabase } from "../../dev/stand-ins/instrumented-database";
import { createNodeAdapters } from "../../dev/stand-ins/node-adapters";
import { createFileDatabase } from "../../dev/stand-ins/node-database";
import { startServices } from "../../src/services/services";

const [databasePath, phase, sqlFragment] = process.argv.slice(2);
const database = instrumentDatabase(createFileDatabase(databasePath));

const scheduleKill = (currentPhase) => {
  if (currentPhase === phase) {
    database.interceptNext(sqlFragment, () => process.kill(process.pid, "SIGKILL"));
  }
};

const saveUntilKilled = async () => {
  scheduleKill("migration");
  const services = await startServices({ ...createNodeAdapters(), database });
  const firearm = await saveFirearm(services);
  const lot = await saveAmmoLot(services, { quantity: 500 });
  const session = { lines: [{ firearmId: firearm.id, lotId: lot.id, rounds: 100 }] };
  await saveSession(services, session);
  scheduleKill("save");
  await saveSession(services, session);
};

saveUntilKilled();
