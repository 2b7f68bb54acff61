import { createFakeClock } from "../../dev/stand-ins/fake-clock";
import { instrumentDatabase } from "../../dev/stand-ins/instrumented-database";
import { createNodeAdapters } from "../../dev/stand-ins/node-adapters";
import { createMemoryDatabase } from "../../dev/stand-ins/node-database";
import { startServices } from "../../src/services/services";

export * from "../../dev/sample-logs/factories";

/** The clock starts at noon, local time, on 15 October 2026. */
export const createTestAdapters = (overrides = {}) => ({
  ...createNodeAdapters(),
  database: instrumentDatabase(createMemoryDatabase()),
  clock: createFakeClock("2026-10-15T12:00"),

  ...overrides,
});

export const createTestServices = (overrides = {}) => startServices(createTestAdapters(overrides));

export const toTimestamp = (localTime) => new Date(localTime).getTime();

export const getQuantityOnHand = async (services, lot) =>
  (await services.ammo.loadAmmoDetail(lot.id, 1)).lot.quantityOnHand;

export const getTotalRounds = async (services, firearm) =>
  (await services.firearms.loadFirearmForm(firearm.id)).firearm.totalRounds;

/** Returns `[reason, delta]` pairs, newest first. */
export const getAdjustmentLog = async (services, lot) =>
  (await services.ammo.loadAmmoDetail(lot.id, 100)).adjustments.map(({ reason, delta }) => [
    reason,
    delta,
  ]);

export const selectRows = (services, statement) =>
  services.database.read((sql) => sql.selectRows(statement));

/** Returns `session` with `changes` applied to its first line. */
export const changeFirstLine = (session, changes) => ({
  ...session,
  lines: [{ ...session.lines[0], ...changes }, ...session.lines.slice(1)],
});

export const createDraftPhoto = (services, content = "JPEG") =>
  services.photos.createDraftPhoto(`data:image/jpeg;base64,${btoa(content)}`);

export const listPhotoFiles = (services) => services.adapters.files.listFiles("photos");
