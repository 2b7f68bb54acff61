import { createTestServices, saveAmmoLot, saveFirearm, saveSession } from "./test-services";

/** A log with a Glock 19 and a Federal 9mm lot. `logRounds` saves a session with the two. */
export const createStockedLog = async (lotFields = {}, adapterOverrides = {}) => {
  const services = await createTestServices(adapterOverrides);
  const firearm = await saveFirearm(services);
  const lot = await saveAmmoLot(services, { quantity: 500, ...lotFields });
  const logRounds = (rounds, sessionFields = {}) =>
    saveSession(services, {
      lines: [{ firearmId: firearm.id, lotId: lot.id, rounds }],
      ...sessionFields,
    });
  return { services, firearm, lot, logRounds };
};
