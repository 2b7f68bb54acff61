import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { createFileDatabase } from "../../dev/stand-ins/node-database";
import { createTestServices, selectRows } from "../support/test-services";

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "rangetally-"));
});
afterEach(() => rmSync(directory, { recursive: true }));

const reopenAfterKill = (phase, sqlFragment) => {
  const databasePath = path.join(directory, "log.db");
  const { signal } = spawnSync(process.execPath, [
    "--import",
    "tsx",
    "test/faults/killed-process.ts",
    databasePath,
    phase,
    sqlFragment,
  ]);
  expect(signal).toBe("SIGKILL");
  return createTestServices({ database: createFileDatabase(databasePath) });
};

it.each(["INSERT INTO sessionLines", "INSERT INTO ammoAdjustments", "COMMIT"])(
  "keeps exactly the finished session when killed before %s",
  async (sqlFragment) => {
    const services = await reopenAfterKill("save", sqlFragment);

    expect(await services.home.loadHome()).toMatchObject({ sessionCount: 1, roundsOnHand: 400 });
    expect(await services.firearms.loadFirearmList()).toMatchObject([
      { firearm: { totalRounds: 100 } },
    ]);
    expect(await selectRows(services, "PRAGMA integrity_check")).toEqual([
      { integrity_check: "ok" },
    ]);
  },
);

it.each(["CREATE TABLE photos", "COMMIT"])(
  "migrates again when killed before %s",
  async (sqlFragment) => {
    const services = await reopenAfterKill("migration", sqlFragment);

    expect(await services.home.loadHome()).toMatchObject({ firearmCount: 0 });
  },
);
