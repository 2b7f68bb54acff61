import {
  type EventRow,
  getIdsInScope,
  type LineRow,
  listEventsInScope,
  listExportedSessions,
  listPhotosInScope,
  type PhotoRow,
  type SessionRow,
} from "../../database/export-queries";
import { listLotsIncludingDeleted } from "../../database/tables/ammo-lots";
import { listFirearms } from "../../database/tables/firearms";
import { getLastCleanings } from "../../database/tables/maintenance-events";
import { getCurrency } from "../../database/tables/preferences";
import { getLotName } from "../../domain/ammo-lot";
import { getRoundsCost } from "../../domain/cost";
import { getFirearmName, sortFirearms } from "../../domain/firearm";
import { DELETED_FIREARM_LABEL, getLineLotLabel } from "../../domain/session";
import type { SqlExecutor } from "../../types/adapters";
import type { ExportRequest, ExportScope } from "../../types/export";
import type { DateString } from "../../types/records";
import type { AmmoLotWithStock, FirearmWithRounds } from "../../types/views";

import { createSerialRedactor } from "./serial-redaction";

export type ExportFirearm = FirearmWithRounds & { lastCleanedOn: DateString | null };
export type ExportLine = LineRow & {
  firearmName: string;
  lotName: string;
  /** In hundredths, not rounded. */
  cost: number | null;
};
export type ExportSession = Omit<SessionRow, "lines"> & { lines: ExportLine[] };
export type ExportEvent = EventRow & { firearmName: string };

/** Holds no serial unless `includesSerials`, so no file format can leak one. */
export type ExportData = Pick<ExportRequest, "scope" | "includesSerials"> & {
  currency: string;
  firearms: ExportFirearm[];
  lots: AmmoLotWithStock[];
  sessions: ExportSession[];
  events: ExportEvent[];
  photos: PhotoRow[];
};

type RedactText = (text: string) => string;

/** What history rows need from the firearms and lots that they refer to. */
type HistoryContext = {
  scope: ExportScope;
  redactText: RedactText;
  firearmNamesById: Map<string, string>;
  /** A deleted lot has no name, but keeps its cost. */
  lotsById: Map<string | null, { name: string | null; costPerRound: number | null }>;
};

const redactFirearm = (firearm: FirearmWithRounds, redactText: RedactText): FirearmWithRounds => ({
  ...firearm,
  serial: null,
  nickname: firearm.nickname && redactText(firearm.nickname),
  make: redactText(firearm.make),
  model: redactText(firearm.model),
  caliber: redactText(firearm.caliber),
  additionalCalibers: firearm.additionalCalibers.map(redactText),
  notes: redactText(firearm.notes),
  dispositionNote: redactText(firearm.dispositionNote),
});

const redactLot = (lot: AmmoLotWithStock, redactText: RedactText): AmmoLotWithStock => ({
  ...lot,
  caliber: redactText(lot.caliber),
  brand: redactText(lot.brand),
  load: lot.load && redactText(lot.load),
  notes: redactText(lot.notes),
});

const readSessions = async (
  sql: SqlExecutor,
  { scope, redactText, firearmNamesById, lotsById }: HistoryContext,
): Promise<ExportSession[]> => {
  const resolveLine = ({ firearmId, lotId, caliber, rounds }: LineRow): ExportLine => {
    const lot = lotsById.get(lotId);
    return {
      firearmId,
      firearmName: firearmNamesById.get(firearmId) ?? DELETED_FIREARM_LABEL,
      lotId,
      lotName: getLineLotLabel({ lotId, lotName: lot?.name ?? null }),
      caliber: redactText(caliber),
      rounds,
      cost: getRoundsCost(rounds, lot?.costPerRound ?? null),
    };
  };

  return (await listExportedSessions(sql, scope)).map(
    ({ id, startedAt, location, notes, lines }) => ({
      id,
      startedAt,
      location: location && redactText(location),
      notes: redactText(notes),
      lines: lines.map(resolveLine),
    }),
  );
};

const readEvents = async (
  sql: SqlExecutor,
  { scope, redactText, firearmNamesById }: HistoryContext,
): Promise<ExportEvent[]> =>
  (await listEventsInScope(sql, scope)).map((event) => ({
    id: event.id,
    date: event.date,
    firearmId: event.firearmId,
    firearmName: firearmNamesById.get(event.firearmId) ?? DELETED_FIREARM_LABEL,
    kind: event.kind,
    part: event.part && redactText(event.part),
    roundsAtEvent: event.roundsAtEvent,
    cost: event.cost,
    notes: redactText(event.notes),
  }));

export const readExportData = async (
  sql: SqlExecutor,
  { scope, includesSerials, includesPhotos }: Omit<ExportRequest, "format">,
): Promise<ExportData> => {
  const storedFirearms = await listFirearms(sql);
  // A note can name the serial of a firearm that is outside the scope.
  const redactText = createSerialRedactor(
    includesSerials ? [] : storedFirearms.flatMap(({ serial }) => serial ?? []),
  );
  const firearms = includesSerials
    ? storedFirearms
    : storedFirearms.map((firearm) => redactFirearm(firearm, redactText));
  const lots = (await listLotsIncludingDeleted(sql)).map((lot) => redactLot(lot, redactText));

  const firearmIds = await getIdsInScope(sql, scope, "firearms");
  const lotIds = await getIdsInScope(sql, scope, "ammoLots");
  const lastCleanings = await getLastCleanings(sql, [...firearmIds]);
  const historyContext: HistoryContext = {
    scope,
    redactText,
    firearmNamesById: new Map(firearms.map((firearm) => [firearm.id, getFirearmName(firearm)])),
    lotsById: new Map(
      lots.map((lot) => [
        lot.id,
        { name: lot.deletedAt === null ? getLotName(lot) : null, costPerRound: lot.costPerRound },
      ]),
    ),
  };

  return {
    scope,
    includesSerials,
    currency: await getCurrency(sql),
    firearms: sortFirearms(firearms.filter(({ id }) => firearmIds.has(id))).map((firearm) => ({
      ...firearm,
      lastCleanedOn: lastCleanings.get(firearm.id)?.date ?? null,
      // A firearm that was brought back keeps its note, which no screen shows.
      dispositionNote: firearm.disposition ? firearm.dispositionNote : "",
    })),
    lots: lots.filter(({ id }) => lotIds.has(id)),
    sessions: await readSessions(sql, historyContext),
    events: await readEvents(sql, historyContext),
    photos: includesPhotos ? await listPhotosInScope(sql, scope) : [],
  };
};
