import { generateLog } from "../../dev/sample-logs/generate-log";
import { insertLog } from "../../dev/sample-logs/insert-log";
import { createTestServices } from "../support/test-services";

const SCREEN_LOADS = {
  Home: ({ home }) => home.loadHome(),
  "Firearms list": ({ firearms }) => firearms.loadFirearmList(),
  "Firearm Detail": ({ firearms }, log) => firearms.loadFirearmDetail(log.firearms[0].id, 1_000),
  "Ammo list": ({ ammo }) => ammo.loadAmmoList(),
  "Ammo Detail": ({ ammo }, log) => ammo.loadAmmoDetail(log.ammoLots[0].id, 1_000),
  "Sessions list": ({ sessions }) => sessions.loadSessionList(1_000),
  Statistics: ({ statistics }) => statistics.loadStatistics({ period: "allTime", firearmId: null }),
  "Session form": ({ sessions }, log) => sessions.loadSessionForm(log.sessions[0].id),
  Export: (services) => services.exports.loadExportForm(),
};

const createStatementCounter = async (scale) => {
  const services = await createTestServices();
  const { database, clock } = services.adapters;
  const log = generateLog({ seed: 7, scale, now: clock.now() });
  await insertLog(services.database, log);

  return async (loadScreen) => {
    const countBefore = database.getStatementCount();
    await loadScreen(services, log);
    return database.getStatementCount() - countBefore;
  };
};

let countOnSmallLog;
let countOnLargeLog;

beforeAll(async () => {
  countOnSmallLog = await createStatementCounter(0.1);
  countOnLargeLog = await createStatementCounter(2);
});

it.each(Object.entries(SCREEN_LOADS))(
  "loads %s with a fixed number of statements",
  async (_name, loadScreen) => {
    expect(await countOnLargeLog(loadScreen)).toBe(await countOnSmallLog(loadScreen));
  },
);
