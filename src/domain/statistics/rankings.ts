import type { Disposition, FirearmType } from "../../types/records";
import type { FirearmIdentity, LotUsage } from "../../types/statistics";
import { groupBy, removeDuplicates } from "../../utils/collections";
import { compareNames } from "../../utils/compare-names";
import { pluralize } from "../../utils/format-number";
import { getCaliberKey } from "../caliber";
import { getFirearmName } from "../firearm";
import { DELETED_FIREARM_LABEL, sumRounds } from "../session";

const DELETED_FIREARMS_KEY = "deleted";

export type RankedTotal = {
  key: string;
  name: string;
  rounds: number;
  firearm?: { type: FirearmType; disposition: Disposition | null };
};

const sortEntries = (entries: RankedTotal[]): RankedTotal[] =>
  entries.sort(
    (first, second) => second.rounds - first.rounds || compareNames(first.name, second.name),
  );

/** Firearms that are missing from `firearms` share one entry, since no name tells them apart. */
export const rankFirearms = (usage: LotUsage[], firearms: FirearmIdentity[]): RankedTotal[] => {
  const firearmsById = new Map(firearms.map((firearm) => [firearm.id, firearm]));
  const groups = groupBy(usage, ({ firearmId }) =>
    firearmsById.has(firearmId) ? firearmId : DELETED_FIREARMS_KEY,
  );
  const deletedIds = removeDuplicates(
    groups.get(DELETED_FIREARMS_KEY)?.map((row) => row.firearmId) ?? [],
  );
  return sortEntries(
    [...groups].map(([key, rows]) => {
      const firearm = firearmsById.get(key);
      return {
        key,
        name: firearm
          ? getFirearmName(firearm)
          : pluralize(deletedIds.length, DELETED_FIREARM_LABEL),
        rounds: sumRounds(rows),
        firearm: { type: firearm?.type ?? "other", disposition: firearm?.disposition ?? null },
      };
    }),
  );
};

/** A caliber with several spellings takes the one with the most rounds. */
export const rankCalibers = (usage: LotUsage[]): RankedTotal[] => {
  // Summing by spelling first computes the costly key once a spelling, not once a firearm.
  const spellings = [...groupBy(usage, (row) => row.caliber)].map(([name, rows]) => ({
    key: getCaliberKey(name),
    name,
    rounds: sumRounds(rows),
  }));
  return sortEntries(
    [...groupBy(sortEntries(spellings), ({ key }) => key)].map(([key, rows]) => ({
      key,
      name: rows[0].name,
      rounds: sumRounds(rows),
    })),
  );
};
