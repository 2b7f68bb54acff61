import { findFirearm, listFirearms, markFirearmDeleted } from "../../database/tables/firearms";
import { countSessionsByLine } from "../../database/tables/session-lines";
import { listSessionsByLine } from "../../database/tables/sessions";
import { sortFirearms } from "../../domain/firearm";
import type { FirearmWithRounds, SessionWithLines } from "../../types/views";
import type { FirearmInput } from "../../validation/firearm-form";
import type { ServiceContext } from "../service-context";
import { writeFirearm } from "./write-firearm";

export type FirearmDetail = {
  firearm: FirearmWithRounds;
  sessionCount: number;
  sessions: SessionWithLines[];
};

export const createFirearmService = ({ database, clock }: ServiceContext) => ({
  loadFirearmList: async (): Promise<FirearmWithRounds[]> =>
    sortFirearms(await database.read(listFirearms)),

  loadFirearm: (id: string): Promise<FirearmWithRounds | null> =>
    database.read((sql) => findFirearm(sql, id)),

  loadFirearmDetail: (id: string, historyLimit: number): Promise<FirearmDetail | null> =>
    database.read(async (sql) => {
      const firearm = await findFirearm(sql, id);
      if (!firearm) {
        return null;
      }
      return {
        firearm,
        sessionCount: await countSessionsByLine(sql, "firearmId", id),
        sessions: await listSessionsByLine(sql, "firearmId", id, historyLimit),
      };
    }),

  saveFirearm: (id: string, input: FirearmInput): Promise<void> =>
    database.write((sql) => writeFirearm(sql, { id, now: clock.now() }, input)),

  deleteFirearm: (id: string): Promise<void> =>
    database.write((sql) => markFirearmDeleted(sql, { id, now: clock.now() })),
});
