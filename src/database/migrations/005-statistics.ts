// Each index covers one statistics query. Those on the lines also have the order of its groups.
export const STATISTICS_MIGRATION = `
  DROP INDEX sessionLinesByStart;
  CREATE INDEX sessionLinesByStart
    ON sessionLines (sessionStartedAt, sessionId, firearmId, lotId, rounds);
  CREATE INDEX sessionLinesByUsage
    ON sessionLines (lotId, firearmId, caliber, sessionStartedAt, rounds);
  CREATE INDEX maintenanceEventsByDate ON maintenanceEvents (firearmId, deletedAt, date, cost);
  CREATE INDEX receiptsByLot
    ON ammoAdjustments (lotId, deletedAt, reason, receivedOn, delta, totalCost)
    WHERE reason = 'received';
`;
