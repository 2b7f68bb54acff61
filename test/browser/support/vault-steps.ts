import { startRealServer } from "../../support/real-server";

import { test as base } from "./app-driver";

export const PASSPHRASE = "brass and walnut stock";

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from it
  serverUrl: async ({}, provideFixture) => {
    const server = await startRealServer();
    await provideFixture(server.serverUrl);
    await server.stop();
  },
});

export const fillNewPassphrase = async (app) => {
  await app.fill("Passphrase", PASSPHRASE);
  await app.fill("Passphrase again", PASSPHRASE);
};

export const openBackup = async (app) => {
  await app.press("Settings");
  await app.press(/^Backup and sync/);
};
