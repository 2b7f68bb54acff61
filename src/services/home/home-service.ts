import { countAmmoLots, sumQuantityOnHand } from "../../database/tables/ammo-lots";
import { countFirearms } from "../../database/tables/firearms";
import { countSessions, listSessions } from "../../database/tables/sessions";
import type { SessionWithLines } from "../../types/views";
import type { ServiceContext } from "../service-context";

export type HomeSummary = {
  firearmCount: number;
  lotCount: number;
  roundsOnHand: number;
  sessionCount: number;
  lastSession: SessionWithLines | null;
};

export const createHomeService = ({ database }: ServiceContext) => ({
  loadHome: (): Promise<HomeSummary> =>
    database.read(async (sql) => ({
      firearmCount: await countFirearms(sql),
      lotCount: await countAmmoLots(sql),
      roundsOnHand: await sumQuantityOnHand(sql),
      sessionCount: await countSessions(sql),
      lastSession: (await listSessions(sql, 1))[0] ?? null,
    })),
});
